import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DIRECTIONAL_ICONS, ICONS, type IconName } from './icons';
import { useScopeDirection } from './LocaleScope';
import type { ColorName } from './tokens';
import { useTheme } from './useTheme';
import { useWindowClass } from './useWindowClass';

interface StrokeIconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

export function StrokeIcon({
  name,
  color = 'textMuted',
  size = 20,
  isFilled = false,
}: StrokeIconProps): ReactNode {
  const stroke = useTheme().colors[color];
  const isMirrored = useScopeDirection() === 'rtl' && DIRECTIONAL_ICONS.includes(name);
  const { iconScale } = useWindowClass();
  const Glyph = ICONS[name];
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph aria-hidden color={stroke} fill={isFilled ? stroke : 'none'} size={size * iconScale} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});

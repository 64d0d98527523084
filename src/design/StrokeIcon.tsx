import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DIRECTIONAL_ICONS, ICONS, type IconName } from './icons';
import { useScopeDirection } from './LocaleScope';
import type { ColorName } from './tokens';
import { useTheme } from './useTheme';

/** Icons grow with the text beside them, up to what a touch target can hold. */
const MAX_SCALE = 1.4;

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
  const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_SCALE);
  const Glyph = ICONS[name];
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph aria-hidden color={stroke} fill={isFilled ? stroke : 'none'} size={size * scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from './icons';
import { StrokeIcon } from './StrokeIcon';
import { getTint, radius, type ColorName } from './tokens';
import { useTheme } from './useTheme';

interface IconTileProps {
  icon: IconName;
  color: ColorName;
  size?: number;
}

export function IconTile({ icon, color, size = 38 }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.tile, { backgroundColor: getTint(colors[color]), height: size, width: size }]}
    >
      <StrokeIcon color={color} name={icon} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', borderRadius: radius.md, justifyContent: 'center' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from './icons';
import { StrokeIcon } from './StrokeIcon';
import { ThemedText } from './ThemedText';
import { getTint, radius, spacing, type ColorName } from './tokens';
import { useTheme } from './useTheme';

interface StatusBadgeProps {
  label: string;
  color: ColorName;
  icon?: IconName;
}

export function StatusBadge({ label, color, icon }: StatusBadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: getTint(colors[color]) }]}>
      {icon && <StrokeIcon color={color} name={icon} size={12} />}
      <ThemedText color={color} variant="badge">
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: radius.pill,
    flexDirection: 'row',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
  },
});

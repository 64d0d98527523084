import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from './icons';
import { StrokeIcon } from './StrokeIcon';
import { ThemedText } from './ThemedText';
import { radius, spacing, type ColorName } from './tokens';
import { TouchTarget } from './TouchTarget';
import { useTheme } from './useTheme';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceMuted', foreground: 'text' },
  destructive: { background: 'danger', foreground: 'onAccent' },
} satisfies Record<string, Record<'background' | 'foreground', ColorName>>;

export interface ActionButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: keyof typeof VARIANT_COLORS;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  icon,
  variant = 'primary',
  style,
}: ActionButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <TouchTarget
      label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {icon && <StrokeIcon color={foreground} name={icon} />}
      <ThemedText color={foreground} isCentered variant="section">
        {label}
      </ThemedText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.lg,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from './icons';
import { StrokeIcon } from './StrokeIcon';
import { ThemedText } from './ThemedText';
import { spacing, type ColorName } from './tokens';
import { TouchTarget } from './TouchTarget';

interface TextButtonProps {
  label: string;
  color: ColorName;
  onPress: () => void;
  icon?: IconName;
}

export function TextButton({ label, color, onPress, icon }: TextButtonProps): ReactNode {
  return (
    <TouchTarget label={label} onPress={onPress} style={styles.button}>
      {icon && <StrokeIcon color={color} name={icon} size={16} />}
      <ThemedText color={color} variant="label">
        {label}
      </ThemedText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, maxWidth: '100%' },
});

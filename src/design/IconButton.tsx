import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from './icons';
import { StrokeIcon } from './StrokeIcon';
import type { ColorName } from './tokens';
import { TouchTarget } from './TouchTarget';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
}

export function IconButton({ icon, label, onPress, color, size = 22 }: IconButtonProps): ReactNode {
  return (
    <TouchTarget label={label} onPress={onPress} style={styles.button}>
      <StrokeIcon color={color} name={icon} size={size} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});

import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { PRESSED_OPACITY, TOUCH_TARGET } from './tokens';

interface TouchTargetProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** The screen reader label. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a labelled button of at least 48 x 48 with a pressed state. */
export function TouchTarget({ label, style, ...pressableProps }: TouchTargetProps): ReactNode {
  return (
    <Pressable
      aria-label={label}
      role="button"
      {...pressableProps}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  target: { justifyContent: 'center', minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
});

import { Easing, FadeInDown, type WithTimingConfig } from 'react-native-reanimated';

import { duration } from './tokens';

// Reanimated skips timing and entering animations when the system asks for reduced motion.

export const STANDARD_TIMING: WithTimingConfig = {
  duration: duration.normal,
  easing: Easing.out(Easing.cubic),
};

/** Returns the entrance of the item at `index` in a staggered group. */
export function createEntrance(index = 0): FadeInDown {
  return FadeInDown.duration(duration.normal).delay(index * duration.stagger);
}

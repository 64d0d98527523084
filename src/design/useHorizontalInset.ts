import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Insets are physical while padding follows the layout direction, so both sides take the larger. */
export function useHorizontalInset(): number {
  const { left, right } = useSafeAreaInsets();
  return Math.max(left, right);
}

export { ActionButton, type ActionButtonProps } from './ActionButton';
export { AppearanceProvider } from './AppearanceProvider';
export { ChipRow } from './ChipRow';
export { FilterChip } from './FilterChip';
export { IconButton } from './IconButton';
export type { IconName } from './icons';
export { IconTile } from './IconTile';
export { LocaleScope, useScopeDirection } from './LocaleScope';
export { LogoMark } from './LogoMark';
export { MessageDialog } from './MessageDialog';
export { createEntrance, STANDARD_TIMING } from './motion';
export { NoticeBanner } from './NoticeBanner';
export { SearchField } from './SearchField';
export { StatusBadge } from './StatusBadge';
export { StrokeIcon } from './StrokeIcon';
export { RowGroup, Surface } from './Surface';
export { TextButton } from './TextButton';
export { ThemedText } from './ThemedText';
export {
  duration,
  maxWidth,
  radius,
  shadow,
  spacing,
  TOUCH_TARGET,
  TRANSPARENT,
  type ColorName,
} from './tokens';
export { TouchTarget } from './TouchTarget';
export { useHorizontalInset } from './useHorizontalInset';
export { useTheme } from './useTheme';
export { useWindowClass } from './useWindowClass';

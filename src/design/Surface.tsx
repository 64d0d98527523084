import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, spacing, type ColorName } from './tokens';
import { useTheme } from './useTheme';

interface SurfaceProps extends ViewProps {
  /** A bubble has the outline of a sent message. */
  shape?: 'card' | 'bubble';
  color?: ColorName;
}

export function Surface({
  shape = 'card',
  color = 'surface',
  style,
  ...viewProps
}: SurfaceProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      {...viewProps}
      style={[
        shape === 'card' ? styles.card : styles.bubble,
        { backgroundColor: colors[color], borderColor: colors.border },
        style,
      ]}
    />
  );
}

/** A card with a divider between each pair of its children. */
export function RowGroup({ children, ...viewProps }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Surface {...viewProps}>
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
          {child}
        </>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  bubble: { borderBottomEndRadius: radius.bubbleTail, borderRadius: radius.bubble, borderWidth: 1 },
  card: { borderRadius: radius.lg, borderWidth: 1 },
  divider: { height: 1, marginHorizontal: spacing.lg },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, ThemedText } from '../design';
import { useDayLabel } from './useDayLabel';

interface DayHeadingProps {
  timestamp: string;
  /** Shown at the end of the line. */
  children?: ReactNode;
}

export function DayHeading({ timestamp, children }: DayHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <ThemedText color="textMuted" role="heading" variant="label">
        {useDayLabel(timestamp)}
      </ThemedText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});

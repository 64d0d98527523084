import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type Role } from 'react-native';

import { spacing } from './tokens';

interface ChipRowProps {
  label: string;
  role: Role;
  children: ReactNode;
}

/** A row that scrolls sideways, through the screen margins. */
export function ChipRow({ label, role, children }: ChipRowProps): ReactNode {
  return (
    <ScrollView
      accessibilityLabel={label}
      contentContainerStyle={styles.content}
      horizontal
      keyboardShouldPersistTaps="handled"
      role={role}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  row: { flexGrow: 0, marginHorizontal: -spacing.screen },
});

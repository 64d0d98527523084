import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow, FilterChip, spacing, ThemedText, useWindowClass } from '../design';
import type { SituationMatch } from '../search';
import { useAppStore, useTranslate } from '../state';
import { SituationList } from './SituationList';

/** "Also try": chips on a phone, and a list in a wide window or at large text. */
export function AlternativeList({ match }: { match: SituationMatch }): ReactNode {
  const { isWide, isNarrow } = useWindowClass();
  const translate = useTranslate();
  const drawForSituation = useAppStore(state => state.drawForSituation);
  const label = translate('results.alsoTry');
  if (match.alternatives.length === 0) return null;

  if (isWide || isNarrow) {
    return (
      <View style={styles.section}>
        <ThemedText role="heading" variant="section">
          {label}
        </ThemedText>
        <SituationList
          label={label}
          onSelectSituation={situation => drawForSituation(situation, match)}
          situations={match.alternatives}
        />
      </View>
    );
  }
  return (
    // The key returns the row to its start when the alternatives change.
    <ChipRow key={match.situation?.id} label={label} role="group">
      <ThemedText color="textMuted" variant="caption">
        {label}
      </ThemedText>
      {match.alternatives.map(situation => (
        <FilterChip
          key={situation.id}
          label={situation.title}
          onPress={() => drawForSituation(situation, match)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.md },
});

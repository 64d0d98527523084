import { memo, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ActionButton,
  SearchField,
  spacing,
  StrokeIcon,
  Surface,
  ThemedText,
  TOUCH_TARGET,
  useWindowClass,
} from '../design';
import { matchSituation, MAX_QUERY_LENGTH, type SituationMatch } from '../search';
import { selectCatalog, useAppStore, useTranslate } from '../state';
import type { Situation } from '../types';
import { SituationList } from './SituationList';
import { ToneSelector } from './ToneSelector';

interface QueryPanelProps {
  onDraw: (query: string) => void;
  onSelectSuggestion: (situation: Situation, match: SituationMatch) => void;
  /** Shown while the field is blank. The parent creates it, so typing does not re-render it. */
  children: ReactNode;
}

/** Memoized so that typing does not re-render it. */
const StoredToneSelector = memo(function StoredToneSelector(): ReactNode {
  const tone = useAppStore(state => state.tone);
  const setTone = useAppStore(state => state.setTone);
  return <ToneSelector onSelectTone={setTone} tone={tone} />;
});

interface SuggestionsProps {
  match: SituationMatch;
  onSelect: QueryPanelProps['onSelectSuggestion'];
}

function Suggestions({ match, onSelect }: SuggestionsProps): ReactNode {
  const translate = useTranslate();
  if (!match.situation) {
    return (
      <Surface style={styles.noSuggestions}>
        <StrokeIcon name="noResults" />
        <ThemedText color="textMuted" variant="detail">
          {translate('find.noSuggestions')}
        </ThemedText>
      </Surface>
    );
  }
  return (
    <SituationList
      label={translate('find.suggestions')}
      onSelectSituation={situation => onSelect(situation, match)}
      showsCategory
      situations={[match.situation, ...match.alternatives]}
    />
  );
}

export function QueryPanel({ onDraw, onSelectSuggestion, children }: QueryPanelProps): ReactNode {
  const { isWide } = useWindowClass();
  const translate = useTranslate();
  const [query, setQuery] = useState('');
  const { searchIndex } = useAppStore(selectCatalog);
  const match = useMemo(() => matchSituation(searchIndex, query), [query, searchIndex]);
  // A first letter is too short to match; saying so would flash at the start of every search.
  const showsSuggestions = match.situation !== null || query.trim().length > 1;

  return (
    <>
      <SearchField
        clearLabel={translate('common.clearText')}
        label={translate('find.queryLabel')}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={setQuery}
        onSubmitEditing={() => onDraw(query)}
        placeholder={translate('find.queryPlaceholder')}
        returnKeyType="go"
        value={query}
      />
      <View style={[styles.controls, isWide && styles.controlsInRow]}>
        <View style={isWide && styles.toneInRow}>
          <StoredToneSelector />
        </View>
        <ActionButton
          icon="draw"
          label={translate('find.draw')}
          onPress={() => onDraw(query)}
          style={isWide && styles.drawInRow}
        />
      </View>
      {showsSuggestions && <Suggestions match={match} onSelect={onSelectSuggestion} />}
      <View style={showsSuggestions && styles.hidden}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md },
  controlsInRow: { alignItems: 'center', flexDirection: 'row' },
  drawInRow: { flex: 1, minHeight: TOUCH_TARGET },
  hidden: { display: 'none' },
  noSuggestions: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
  },
  toneInRow: { flex: 2 },
});

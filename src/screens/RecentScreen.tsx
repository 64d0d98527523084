import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  DayHeading,
  DrawRow,
  MessagePanel,
  RecordList,
  ScreenFrame,
  ScreenHeader,
} from '../components';
import { MessageDialog, spacing, TextButton, ThemedText } from '../design';
import { isSameDay } from '../i18n';
import { useAppStore, useTranslate } from '../state';
import type { Draw } from '../storage';
import { useScreenNavigation } from './useScreenNavigation';

interface DrawListProps {
  draws: Draw[];
  newestDraw: Draw;
  onRequestClear: () => void;
}

function DrawList({ draws, newestDraw, onRequestClear }: DrawListProps): ReactNode {
  const translate = useTranslate();
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const toggleDraw = useCallback((id: string) => {
    setExpandedIds(ids => (ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id]));
  }, []);

  function renderDraw(draw: Draw, index: number): ReactNode {
    const newerDraw = draws[index - 1];
    return (
      <>
        {newerDraw && !isSameDay(newerDraw.createdAt, draw.createdAt) && (
          <View style={styles.olderDay}>
            <DayHeading timestamp={draw.createdAt} />
          </View>
        )}
        <DrawRow draw={draw} isExpanded={expandedIds.includes(draw.id)} onToggle={toggleDraw} />
      </>
    );
  }

  return (
    <RecordList
      ListHeaderComponent={
        <DayHeading timestamp={newestDraw.createdAt}>
          <TextButton color="danger" label={translate('recent.clear')} onPress={onRequestClear} />
        </DayHeading>
      }
      records={draws}
      renderRecord={renderDraw}
    />
  );
}

export function RecentScreen(): ReactNode {
  const translate = useTranslate();
  const { openFind, openSettings } = useScreenNavigation();
  const draws = useAppStore(state => state.draws);
  const clearHistory = useAppStore(state => state.clearHistory);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const [newestDraw] = draws;

  function handleConfirmClear(): void {
    setIsConfirmingClear(false);
    clearHistory();
  }

  return (
    <ScreenFrame
      header={
        <ScreenHeader onOpenSettings={openSettings}>
          <ThemedText role="heading" variant="title">
            {translate('tabs.recent')}
          </ThemedText>
        </ScreenHeader>
      }
    >
      {newestDraw ? (
        <DrawList
          draws={draws}
          newestDraw={newestDraw}
          onRequestClear={() => setIsConfirmingClear(true)}
        />
      ) : (
        <MessagePanel
          actions={[{ label: translate('common.findReply'), onPress: openFind }]}
          icon="history"
          iconColor="accent"
          title={translate('recent.empty')}
        />
      )}
      <MessageDialog
        confirmAction={{
          label: translate('recent.clearConfirm'),
          onPress: handleConfirmClear,
          variant: 'destructive',
        }}
        dismissLabel={translate('common.cancel')}
        isVisible={isConfirmingClear}
        message={translate('recent.clearMessage')}
        onDismiss={() => setIsConfirmingClear(false)}
        title={translate('recent.clearTitle')}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  olderDay: { marginBottom: spacing.md, marginTop: spacing.sm },
});

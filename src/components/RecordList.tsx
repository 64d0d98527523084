import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { maxWidth, spacing } from '../design';

/** Each cell has this padding on every side, so neighbours are twice as far apart. */
const CELL_PADDING = 6;
/** Lets the last row scroll clear of a toast. */
const BOTTOM_PADDING = 80;

interface RecordListProps<Item> extends Pick<
  FlashListProps<Item>,
  'ListEmptyComponent' | 'ListHeaderComponent'
> {
  records: Item[];
  columnCount?: number;
  renderRecord: (record: Item, index: number) => ReactNode;
}

function getRecordId(record: { id: string }): string {
  return record.id;
}

/** A virtualized list of stored records. Rows are recycled, so they must keep no state of their own. */
export function RecordList<Item extends { id: string }>({
  records,
  columnCount = 1,
  renderRecord,
  ...listProps
}: RecordListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  return (
    <View style={[styles.frame, { maxWidth: columnCount > 1 ? maxWidth.page : maxWidth.column }]}>
      <FlashList
        {...listProps}
        contentContainerStyle={styles.content}
        data={records}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        keyExtractor={getRecordId}
        ListHeaderComponentStyle={styles.header}
        // When enabled, a new first record lands above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        // The plain grid keeps a row's old height after a removal, and its cells then overlap.
        masonry={columnCount > 1}
        numColumns={columnCount}
        ref={listRef}
        renderItem={({ item, index }) => (
          <View style={styles.cell}>{renderRecord(item, index)}</View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { padding: CELL_PADDING },
  content: { paddingBottom: BOTTOM_PADDING, paddingHorizontal: spacing.screen - CELL_PADDING },
  frame: { alignSelf: 'center', flex: 1, width: '100%' },
  header: { paddingHorizontal: CELL_PADDING },
});

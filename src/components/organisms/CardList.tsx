import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme/themes';
import { RADIUS, SPACING } from '@/theme/tokens';

import { VirtualList } from './VirtualList';

interface CardListProps<Item> extends Pick<FlashListProps<Item>, 'onEndReached' | 'extraData'> {
  items: readonly Item[];
  getKey(item: Item): string;
  /** Rows are recycled, so a row keeps no state of its own. */
  renderRow(item: Item): ReactElement;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  /** The loading, empty or no-results state. */
  empty?: ReactElement | null;
  /** Leaves room under the last row for a FloatingButton. */
  hasFloatingButton?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualized list drawn as one card. It fills a Screen whose layout is `fill`. */
export function CardList<Item>({
  items,
  getKey,
  renderRow,
  header,
  footer,
  empty,
  hasFloatingButton,
  ...listProps
}: CardListProps<Item>) {
  const { surface, border } = usePalette();
  return (
    <View style={styles.list}>
      <VirtualList
        data={items}
        keyExtractor={getKey}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
        ListEmptyComponent={empty}
        contentContainerStyle={hasFloatingButton ? styles.contentAboveButton : styles.content}
        renderItem={({ item, index }) => (
          <View
            style={[
              styles.row,
              index === 0 && styles.firstRow,
              index === items.length - 1 && styles.lastRow,
              { backgroundColor: surface, borderColor: border },
            ]}
          >
            {renderRow(item)}
          </View>
        )}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.md },
  content: { paddingBottom: SPACING.lg },
  contentAboveButton: { paddingBottom: 88 },
  row: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});

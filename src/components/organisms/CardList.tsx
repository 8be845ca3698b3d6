import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { VirtualList } from './VirtualList';
import { CardListRow } from '../molecules/CardListRow';

interface CardListProps<Item> extends Pick<
  FlashListProps<Item>,
  'onEndReached' | 'extraData' | 'drawDistance'
> {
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
          <CardListRow isFirst={index === 0} isLast={index === items.length - 1}>
            {renderRow(item)}
          </CardListRow>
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
});

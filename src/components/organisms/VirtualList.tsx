import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, useContext, useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

const ItemCountContext = createContext({ current: 0 });

/** A layout event can arrive after its item has left the data, and FlashList then throws "index out of bounds". */
function ListCell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const itemCount = useContext(ItemCountContext);
  return <View {...props} onLayout={(event) => index < itemCount.current && onLayout?.(event)} />;
}

// With anchoring, items that a filter or a save adds at the top would appear above the visible area.
const SCROLL_ANCHORING = { disabled: true };

/** FlashList with the settings that every list of the app shares. */
export function VirtualList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  const itemCount = useRef(0);
  useLayoutEffect(() => {
    itemCount.current = props.data?.length ?? 0;
  }, [props.data]);

  return (
    <ItemCountContext value={itemCount}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        CellRendererComponent={ListCell}
        {...props}
      />
    </ItemCountContext>
  );
}

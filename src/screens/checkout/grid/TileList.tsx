import { splitIntoChunks, type ProductChoice, type ProductGrid } from '@marchante/domain';
import { memo, useCallback, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { VirtualList } from '@/components/organisms/VirtualList';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { SPACING } from '@/theme/tokens';

import { ProductTile } from './ProductTile';

const MIN_TILE_WIDTH = 100;
const MIN_COLUMN_COUNT = 2;
const FIRST_PAGE_ROW_COUNT = 10;
/** In dp beyond the visible area: about one row. */
const DRAW_DISTANCE = 120;

interface TileListProps {
  grid: ProductGrid;
  category: string | null;
  /** In dp. */
  width: number;
}

/** The tiles of one category, virtualized by row. It takes twice as many each time that it reaches its end. */
export const TileList = memo(function TileList({ grid, category, width }: TileListProps) {
  const { selectTile } = useCheckoutActions();
  const { fontScale } = useWindowDimensions();
  const [rowCount, setRowCount] = useState(FIRST_PAGE_ROW_COUNT);
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor((width + SPACING.sm) / (MIN_TILE_WIDTH * Math.max(fontScale, 1) + SPACING.sm)),
  );
  const rows = useMemo(
    () => splitIntoChunks(grid.getChoices(category, rowCount * columnCount), columnCount),
    [grid, category, rowCount, columnCount],
  );

  const renderRow = useCallback(
    ({ item: choices }: { item: ProductChoice[] }) => (
      <View style={styles.row}>
        {Array.from({ length: columnCount }, (_, index) =>
          choices[index] ? (
            <ProductTile key={index} choice={choices[index]} onSelect={selectTile} />
          ) : (
            <View key={index} style={styles.emptyCell} />
          ),
        )}
      </View>
    ),
    [columnCount, selectTile],
  );

  return (
    <View style={styles.list}>
      <VirtualList
        data={rows}
        renderItem={renderRow}
        drawDistance={DRAW_DISTANCE}
        onEndReached={() => rows.length === rowCount && setRowCount(2 * rowCount)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  list: { flex: 1 },
  row: { flexDirection: 'row', gap: SPACING.sm, paddingBottom: SPACING.sm },
  // As wide as a tile, whose padding and border count in its flex basis.
  emptyCell: { flex: 1, paddingHorizontal: SPACING.xs + 1 },
});

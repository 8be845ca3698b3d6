import type { ProductGrid } from '@marchante/domain';
import { memo } from 'react';

import { ChipBar } from '@/components/molecules/ChipBar';
import { useCheckout } from '@/hooks/checkout/useCheckout';
import { useProductGrid } from '@/hooks/checkout/useProductGrid';
import { useTranslation } from '@/i18n/useTranslation';

import { EmptyCatalog } from './EmptyCatalog';
import { TileList } from './TileList';

interface GridPanelProps {
  /** In dp. */
  width: number;
  /** Absent while the camera is open. */
  onOpenCamera?(): void;
}

/** The category chips and their tiles. */
export function GridPanel({ width, onOpenCamera }: GridPanelProps) {
  const grid = useProductGrid();
  if (!grid) return null;
  if (grid.isEmpty) return <EmptyCatalog onOpenCamera={onOpenCamera} />;
  return <CategoryTiles grid={grid} width={width} />;
}

/** Memoized, because `useProductGrid` renders on each change of focus. */
const CategoryTiles = memo(function CategoryTiles({
  grid,
  width,
}: {
  grid: ProductGrid;
  width: number;
}) {
  const { t } = useTranslation();
  const selectedCategory = useCheckout((state) => state.category);
  const selectCategory = useCheckout((state) => state.selectCategory);

  const hasChips = grid.categories.length > 1;
  // The selected category is gone once its last product is archived or moved.
  const category = (hasChips && grid.categories.find((name) => name === selectedCategory)) || null;
  const firstLabel = t(grid.hasBestSellers ? 'checkout.grid.bestSellers' : 'checkout.grid.all');
  return (
    <>
      {hasChips && (
        <ChipBar
          choices={[
            { value: null, label: firstLabel },
            ...grid.categories.map((name) => ({ value: name, label: name })),
          ]}
          value={category}
          onChange={selectCategory}
        />
      )}
      <TileList key={category} grid={grid} category={category} width={width} />
    </>
  );
});

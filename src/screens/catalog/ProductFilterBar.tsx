import { ChipBar } from '@/components/molecules/ChipBar';
import type { Choice } from '@/components/molecules/choice';
import { useCategories } from '@/hooks/catalog/useCategories';
import type { ProductFilter } from '@/hooks/catalog/useProductList';

/** The chips are not virtualized, and an import can make a category of every product. */
const MAX_CATEGORY_CHIP_COUNT = 80;

/** `Extra` names a screen's own filters. */
interface ProductFilterBarProps<Extra> {
  /** The chips before and after the categories. */
  leading: Choice<ProductFilter | Extra>[];
  trailing?: Choice<ProductFilter | Extra>[];
  value: ProductFilter | Extra;
  onChange(filter: ProductFilter | Extra): void;
}

export function ProductFilterBar<Extra = never>({
  leading,
  trailing = [],
  value,
  onChange,
}: ProductFilterBarProps<NoInfer<Extra>>) {
  const categoryChoices = useCategories()
    .slice(0, MAX_CATEGORY_CHIP_COUNT)
    .map((category): Choice<ProductFilter> => ({ value: `category:${category}`, label: category }));
  const choices = [...leading, ...categoryChoices, ...trailing];
  if (choices.length === 1 && choices[0]?.value === value) return null;
  return <ChipBar choices={choices} value={value} onChange={onChange} />;
}

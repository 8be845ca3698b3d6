import type { ProductFilter } from '@/hooks/catalog/useProductList';
import { useTranslation } from '@/i18n/useTranslation';

import { ProductFilterBar } from '../catalog/ProductFilterBar';

const GROUP_NAMES = ['changedToday', 'changedRecently', 'uncoded'] as const;

type GroupName = (typeof GROUP_NAMES)[number] | 'selected';
export type LabelFilter = ProductFilter | GroupName;

interface LabelFilterBarProps {
  groups: Record<GroupName, readonly unknown[]>;
  value: LabelFilter;
  onChange(filter: LabelFilter): void;
}

/** A group has a chip while it has products of its own. `selected` always has one, so that no chip moves under a finger. */
export function LabelFilterBar({ groups, value, onChange }: LabelFilterBarProps) {
  const { t } = useTranslation();
  const hasProducts = (name: GroupName) =>
    groups[name].length > (name === 'changedRecently' ? groups.changedToday.length : 0);
  const names = [
    'all' as const,
    'selected' as const,
    ...GROUP_NAMES.filter((name) => name === value || hasProducts(name)),
  ];
  return (
    <ProductFilterBar<GroupName>
      leading={names.map((name) => ({ value: name, label: t(`labels.filters.${name}`) }))}
      value={value}
      onChange={onChange}
    />
  );
}

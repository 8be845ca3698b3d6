import { formatVariantName, type VariantCell } from '@marchante/domain';
import { useWatch } from 'react-hook-form';

import { Notice } from '@/components/molecules/Notice';
import { useTranslation } from '@/i18n/useTranslation';

import type { EditorProps } from './fields';
import { formatShortList, formatTypedAmount } from './variantText';

/** Names the variants that the model's price or cost does not change. */
export function OwnPriceNotices({ editor }: EditorProps) {
  const { t } = useTranslation();
  const { control, setValue } = editor.form;
  const [hasVariants, cells] = useWatch({ control, name: ['hasVariants', 'variants'] });
  if (!hasVariants) return null;

  function listExceptions(describeAmount: (cell: VariantCell) => string | undefined) {
    const texts = cells.flatMap((cell) => {
      const amount = cell.isOffered && describeAmount(cell);
      return amount ? `${formatVariantName('', cell)} (${amount})` : [];
    });
    return formatShortList(t, texts);
  }

  function applyModelValue(field: 'price' | 'cost'): void {
    cells.forEach((_cell, index) => {
      setValue(`variants.${index}.${field}`, '', { shouldDirty: true });
      if (field === 'cost') setValue(`variants.${index}.lacksCost`, false, { shouldDirty: true });
    });
  }

  const lists = {
    price: listExceptions(({ price }) => formatTypedAmount(price)),
    cost: listExceptions(
      ({ cost, lacksCost }) =>
        formatTypedAmount(cost) ?? (lacksCost ? t('catalog.variants.noCost') : undefined),
    ),
  };
  return (['price', 'cost'] as const).map((field) =>
    lists[field] ? (
      <Notice
        key={field}
        tone="accent"
        icon="tag-outline"
        title={t(`catalog.variants.exceptions.${field}`)}
        message={lists[field]}
        action={{
          label: t(`catalog.variants.applyModelValue.${field}`),
          onPress: () => applyModelValue(field),
        }}
      />
    ) : null,
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import {
  applyPercentage,
  buildPercentageEdits,
  createCategoryMatcher,
  formatMoney,
  getCategories,
  getPresentations,
  hasFixedPrice,
  isBelowCost,
  percentageTextSchema,
  type ListPrice,
} from '@marchante/domain';
import { useMemo } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/atoms/Button';
import { FormTextField } from '@/components/molecules/FormTextField';
import { Notice } from '@/components/molecules/Notice';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { FormSelectField } from '@/components/organisms/SelectField';
import { Sheet } from '@/components/organisms/Sheet';
import { useWorkspace } from '@/hooks/appContext';
import { usePriceListActions } from '@/hooks/customers/usePriceLists';
import { useAction } from '@/hooks/useAction';
import { useDocuments } from '@/hooks/useDocuments';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from '@/i18n/useTranslation';

import { BelowCostCountWarning } from '../../shared/BelowCostWarning';

const DIRECTIONS = ['discount', 'markup'] as const;

/** A null category selects every product. */
const formSchema = z
  .object({
    category: z.string().nullable(),
    direction: z.enum(DIRECTIONS),
    percentage: percentageTextSchema,
  })
  .transform(({ direction, percentage }) => ({
    basisPoints: direction === 'discount' ? -percentage : percentage,
  }));

interface PercentageSheetProps {
  priceListId: string;
  /** The list's current prices, by product id. */
  listPrices: ReadonlyMap<string, ListPrice>;
  onClose(): void;
}

/** Prices a whole category at a percentage below or above the regular prices. */
export function PercentageSheet(props: PercentageSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      isProtected
      title={t('customers.priceLists.percentageAction')}
      subtitle={t('customers.priceLists.percentageHint')}
      onClose={props.onClose}
    >
      <PercentageForm {...props} />
    </Sheet>
  );
}

function PercentageForm({ priceListId, listPrices, onClose }: PercentageSheetProps) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { documents } = useWorkspace();
  const { editListPrices } = usePriceListActions();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onTouched',
    defaultValues: { category: null, direction: 'discount', percentage: '' },
  });
  const direction = useController({ control, name: 'direction' }).field;
  const values = useWatch({ control });
  const allProducts = useDocuments('products');
  const products = useMemo(() => allProducts.filter(hasFixedPrice), [allProducts]);
  const categories = useMemo(() => getCategories(products), [products]);
  const targets = values.category
    ? products.filter(createCategoryMatcher(values.category))
    : products;
  const replacedCount = targets.filter(({ id }) => listPrices.has(id)).length;
  const typedBasisPoints = formSchema.safeParse(values).data?.basisPoints;

  function countBelowCost(basisPoints: number): number {
    return targets.filter((product) =>
      Object.values(product.presentations).some(({ priceCents, factorMilli }) =>
        isBelowCost(
          product,
          { priceCents: applyPercentage(priceCents, basisPoints), factorMilli },
          documents,
        ),
      ),
    ).length;
  }

  function describeExample(basisPoints: number | undefined): string | undefined {
    const [product] = targets;
    if (!product || !basisPoints) return undefined;
    const [{ priceCents }] = getPresentations(product);
    return `${product.name}: ${formatMoney(priceCents)} → ${formatMoney(applyPercentage(priceCents, basisPoints))}`;
  }

  const apply = useAction(
    handleSubmit(async ({ basisPoints }) => {
      await editListPrices(priceListId, buildPercentageEdits(targets, basisPoints));
      onClose();
      showToast({ message: t('customers.priceLists.applied', { count: targets.length }) });
    }),
    'inline',
  );

  return (
    <>
      <FormSelectField
        control={control}
        name="category"
        label={t('customers.priceLists.category')}
        choices={[
          { value: null, label: t('customers.priceLists.allCategories') },
          ...categories.map((category) => ({ value: category, label: category })),
        ]}
      />
      <SegmentedControl
        value={direction.value}
        onChange={direction.onChange}
        choices={DIRECTIONS.map((value) => ({ value, label: t(`customers.priceLists.${value}`) }))}
      />
      <FormTextField
        control={control}
        name="percentage"
        label={t('customers.priceLists.percentage')}
        hint={describeExample(typedBasisPoints)}
        suffix="%"
        inputMode="decimal"
      />
      <BelowCostCountWarning
        productCount={typedBasisPoints ? countBelowCost(typedBasisPoints) : 0}
      />
      {replacedCount > 0 && (
        <Notice
          tone="warning"
          message={t('customers.priceLists.replaces', { count: replacedCount })}
        />
      )}
      {apply.errorMessage ? <Notice tone="danger" message={apply.errorMessage} /> : null}
      <Button
        label={t('customers.priceLists.apply', { count: targets.length })}
        isLoading={apply.isRunning}
        onPress={apply.run}
      />
    </>
  );
}

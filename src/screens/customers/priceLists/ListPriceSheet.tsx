import { zodResolver } from '@hookform/resolvers/zod';
import {
  allowBlank,
  formatMoney,
  formatMoneyInput,
  getPresentations,
  moneyTextSchema,
  parseMoney,
  type ListPrice,
  type StoreDocument,
} from '@marchante/domain';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/atoms/Button';
import { Column } from '@/components/atoms/Stack';
import { FormTextField } from '@/components/molecules/FormTextField';
import { Notice } from '@/components/molecules/Notice';
import { Sheet } from '@/components/organisms/Sheet';
import { usePricingCost } from '@/hooks/catalog/usePricingCost';
import { usePriceListActions } from '@/hooks/customers/usePriceLists';
import { useAction } from '@/hooks/useAction';
import { useTranslation } from '@/i18n/useTranslation';

import { BelowCostWarning } from '../../shared/BelowCostWarning';

/** By presentation id. */
const pricesSchema = z.record(z.string(), allowBlank(moneyTextSchema));

interface ListPriceSheetProps {
  priceListId: string;
  product: StoreDocument<'products'>;
  listPrice: ListPrice | undefined;
  onClose(): void;
}

/** Edits one product's prices on a list. */
export function ListPriceSheet(props: ListPriceSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      isProtected
      title={props.product.name}
      subtitle={t('customers.priceLists.blankHint')}
      onClose={props.onClose}
    >
      <ListPriceForm {...props} />
    </Sheet>
  );
}

function ListPriceForm({ priceListId, product, listPrice, onClose }: ListPriceSheetProps) {
  const { t } = useTranslation();
  const { editListPrices } = usePriceListActions();
  const presentations = getPresentations(product);
  const {
    control,
    handleSubmit,
    formState: { dirtyFields },
  } = useForm({
    resolver: zodResolver(pricesSchema),
    mode: 'onTouched',
    defaultValues: Object.fromEntries(
      presentations.map(({ id }) => {
        const priceCents = listPrice?.pricesCents[id];
        return [id, priceCents === undefined ? '' : formatMoneyInput(priceCents)];
      }),
    ),
  });
  const typedPrices = useWatch({ control });
  const costCents = usePricingCost(product.id);

  const save = useAction(
    handleSubmit(async (prices) => {
      const changedPrices = Object.entries(prices).filter(([id]) => dirtyFields[id]);
      const edit = { productId: product.id, pricesCents: Object.fromEntries(changedPrices) };
      if (changedPrices.length > 0) await editListPrices(priceListId, [edit]);
      onClose();
    }),
    'inline',
  );

  return (
    <>
      {presentations.map(({ id, label, priceCents, factorMilli }, index) => (
        <Column key={id} gap="xs">
          <FormTextField
            control={control}
            name={id}
            label={label}
            hint={t('customers.priceLists.regularPrice', { amount: formatMoney(priceCents) })}
            prefix="$"
            inputMode="decimal"
            autoFocus={index === 0}
            selectTextOnFocus
          />
          <BelowCostWarning
            costCents={costCents}
            priceCents={parseMoney(typedPrices[id] ?? '')}
            factorMilli={factorMilli}
          />
        </Column>
      ))}
      {save.errorMessage ? <Notice tone="danger" message={save.errorMessage} /> : null}
      <Button label={t('common.save')} isLoading={save.isRunning} onPress={save.run} />
    </>
  );
}

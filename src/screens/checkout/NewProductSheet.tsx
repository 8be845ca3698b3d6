import { zodResolver } from '@hookform/resolvers/zod';
import {
  BASE_PRESENTATION_KINDS,
  baseUnitSchema,
  hasValidCheckDigit,
  newProductFormSchema,
  ONE_UNIT,
  parseMoney,
  parseScaleLabel,
} from '@marchante/domain';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/atoms/Button';
import { Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { FormNameField } from '@/components/molecules/FormNameField';
import { FormTextField } from '@/components/molecules/FormTextField';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { Sheet } from '@/components/organisms/Sheet';
import { useProductNames } from '@/hooks/catalog/useProductNames';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { useNewProduct } from '@/hooks/checkout/useNewProduct';
import { usePermission } from '@/hooks/useAccess';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useIsCopyIncomplete } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

import { BelowCostWarning } from '../shared/BelowCostWarning';
import { IncompleteCopyNotice } from '../shared/IncompleteCopyNotice';

interface NewProductSheetProps {
  barcode: string | null;
  /** The search text that found nothing. */
  name: string;
}

/** Asks for the name, unit and price of something that the catalog lacks, without leaving the cart. */
export function NewProductSheet({ barcode, name }: NewProductSheetProps) {
  const { t } = useTranslation();
  const { closeSheet } = useCheckoutActions();
  const canEditCatalog = usePermission('editCatalog');
  return (
    <Sheet
      isProtected
      title={t(canEditCatalog ? 'checkout.newProduct.title' : 'checkout.newProduct.unlistedTitle')}
      subtitle={barcode ? t('checkout.newProduct.barcode', { barcode }) : undefined}
      onClose={closeSheet}
    >
      <IncompleteCopyNotice />
      {barcode ? <BarcodeHint barcode={barcode} /> : null}
      <NewProductForm barcode={barcode} name={name} />
    </Sheet>
  );
}

function BarcodeHint({ barcode }: { barcode: string }) {
  const { t } = useTranslation();
  const label = parseScaleLabel(barcode, useStoreProfile().scaleLabelLayout);
  if (label)
    return <Notice message={t('checkout.newProduct.scaleLabel', { code: label.itemCode })} />;
  if (/^\d{12,}$/.test(barcode) && !hasValidCheckDigit(barcode))
    return <Notice tone="warning" message={t('checkout.newProduct.misread')} />;
  return null;
}

function NewProductForm({ barcode, name }: NewProductSheetProps) {
  const { t } = useTranslation();
  const canEditCatalog = usePermission('editCatalog');
  const otherNames = useProductNames();
  const canViewCost = usePermission('viewCost');
  // The product can be among those that have not downloaded yet.
  const isCopyIncomplete = useIsCopyIncomplete();
  const [savesToCatalog, setSavesToCatalog] = useState(canEditCatalog && !isCopyIncomplete);
  const { run, isRunning, errorMessage } = useNewProduct(barcode);
  const { control, handleSubmit, setFocus, resetField } = useForm({
    mode: 'onTouched',
    resolver: zodResolver(newProductFormSchema),
    defaultValues: { name, baseUnit: 'piece' as const, price: '', cost: '' },
  });
  const [price, cost] = useWatch({ control, name: ['price', 'cost'] });
  const submitForm = handleSubmit((form) => run(form, savesToCatalog));

  function changeSavesToCatalog(saves: boolean): void {
    setSavesToCatalog(saves);
    // An invalid cost in the hidden field would block the form.
    resetField('cost');
  }

  return (
    <>
      <FormNameField
        control={control}
        name="name"
        otherNames={otherNames}
        repeatedMessage={t('catalog.editor.repeatedName')}
        label={t('checkout.newProduct.name')}
        autoFocus={!name}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('price')}
      />
      <Controller
        control={control}
        name="baseUnit"
        render={({ field }) => (
          <SegmentedControl
            choices={baseUnitSchema.options.map((value) => ({
              value,
              label: t(`catalog.kinds.${BASE_PRESENTATION_KINDS[value]}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Row align="flex-start">
        <FormTextField
          fill
          control={control}
          name="price"
          label={t('checkout.line.price')}
          prefix="$"
          inputMode="decimal"
          autoFocus={Boolean(name)}
          onSubmitEditing={() => submitForm()}
        />
        {canViewCost && savesToCatalog && (
          <FormTextField
            fill
            control={control}
            name="cost"
            label={t('checkout.newProduct.cost')}
            placeholder={t('catalog.editor.optional')}
            prefix="$"
            inputMode="decimal"
            onSubmitEditing={() => submitForm()}
          />
        )}
      </Row>
      <BelowCostWarning
        priceCents={parseMoney(price)}
        costCents={parseMoney(cost ?? '')}
        factorMilli={ONE_UNIT}
      />
      {canEditCatalog ? (
        <RowGroup>
          <SwitchRow
            label={t('checkout.newProduct.saveToCatalog')}
            value={savesToCatalog}
            onChange={changeSavesToCatalog}
          />
        </RowGroup>
      ) : (
        <Text variant="caption" color="secondary">
          {t('checkout.newProduct.unlistedHint')}
        </Text>
      )}
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <Button label={t('checkout.newProduct.confirm')} isLoading={isRunning} onPress={submitForm} />
    </>
  );
}

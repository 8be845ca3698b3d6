import { zodResolver } from '@hookform/resolvers/zod';
import { hasValidCheckDigit, newProductFormSchema, parseScaleLabel } from '@marchante/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { FormTextField } from '@/components/molecules/FormTextField';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { Sheet } from '@/components/organisms/Sheet';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { useNewProduct } from '@/hooks/checkout/useNewProduct';
import { usePermission } from '@/hooks/useAccess';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useIsCopyIncomplete } from '@/hooks/useSyncStatus';

import { IncompleteCopyNotice } from '../shared/IncompleteCopyNotice';

interface NewProductSheetProps {
  barcode: string | null;
  /** The search text that found nothing. */
  name: string;
}

/** Asks for the name and price of something that the catalog lacks, without leaving the cart. */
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
  // The product can be among those that have not downloaded yet.
  const isCopyIncomplete = useIsCopyIncomplete();
  const [savesToCatalog, setSavesToCatalog] = useState(canEditCatalog && !isCopyIncomplete);
  const { run, isRunning, errorMessage } = useNewProduct(barcode);
  const { control, handleSubmit, setFocus } = useForm({
    mode: 'onTouched',
    resolver: zodResolver(newProductFormSchema),
    defaultValues: { name, price: '' },
  });
  const submitForm = handleSubmit((form) => run(form, savesToCatalog));

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('checkout.newProduct.name')}
        autoFocus={!name}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('price')}
      />
      <FormTextField
        control={control}
        name="price"
        label={t('checkout.line.price')}
        prefix="$"
        inputMode="decimal"
        autoFocus={Boolean(name)}
        onSubmitEditing={() => submitForm()}
      />
      {canEditCatalog ? (
        <RowGroup>
          <SwitchRow
            label={t('checkout.newProduct.saveToCatalog')}
            value={savesToCatalog}
            onChange={setSavesToCatalog}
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

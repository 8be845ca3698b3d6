import { zodResolver } from '@hookform/resolvers/zod';
import { billPaymentFormSchema, formatMoney, getDefaultPresentation } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { Text } from '@/components/atoms/Text';
import { FormNameField } from '@/components/molecules/FormNameField';
import { FormTextField } from '@/components/molecules/FormTextField';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { Sheet } from '@/components/organisms/Sheet';
import { useProductNames } from '@/hooks/catalog/useProductNames';
import { useBillPaymentProducts } from '@/hooks/pricing/useBillPaymentProducts';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from '@/i18n/useTranslation';

import { ProductPicture } from '../shared/ProductPicture';

/** The top-ups and bill payments that the shop takes. Each is a product. */
export function BillPaymentSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { products } = useBillPaymentProducts();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Section title={t('pricing.nonIncome.principal')}>
      <RowGroup>
        {products.map((product) => (
          <ListRow
            key={product.id}
            hasChevron
            title={product.name}
            subtitle={t('pricing.billPayment.commissionOf', {
              amount: formatMoney(getDefaultPresentation(product).priceCents),
            })}
            leading={<ProductPicture product={product} />}
            onPress={() => navigation.navigate('ProductEditor', { productId: product.id })}
          />
        ))}
        <ListRow
          title={t('pricing.billPayment.add')}
          leading={<IconTile icon="plus" />}
          onPress={() => setIsAdding(true)}
        />
      </RowGroup>
      <Text variant="caption" color="secondary">
        {t('pricing.billPayment.hint')}
      </Text>
      {isAdding && <NewBillPaymentSheet onClose={() => setIsAdding(false)} />}
    </Section>
  );
}

function NewBillPaymentSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const otherNames = useProductNames();
  const { products, createProduct } = useBillPaymentProducts();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(billPaymentFormSchema),
    mode: 'onTouched',
    defaultValues: {
      name: products.length === 0 ? t('pricing.billPayment.firstName') : '',
      commissionCents: '',
    },
  });
  const save = useAction(
    handleSubmit(async (values) => {
      await createProduct(values);
      onClose();
      showToast({ message: t('pricing.billPayment.added', { name: values.name }) });
    }),
    'inline',
  );
  return (
    <Sheet title={t('pricing.billPayment.newTitle')} onClose={onClose} isProtected>
      <FormNameField
        control={control}
        name="name"
        otherNames={otherNames}
        repeatedMessage={t('catalog.editor.repeatedName')}
        label={t('pricing.billPayment.name')}
        placeholder={t('pricing.billPayment.nameExample')}
        error={save.errorMessage}
      />
      <FormTextField
        control={control}
        name="commissionCents"
        label={t('pricing.billPayment.commission')}
        hint={t('pricing.billPayment.commissionHint')}
        prefix="$"
        inputMode="decimal"
        onSubmitEditing={() => save.run()}
      />
      <Button label={t('common.add')} isLoading={save.isRunning} onPress={save.run} />
    </Sheet>
  );
}

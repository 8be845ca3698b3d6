import { zodResolver } from '@hookform/resolvers/zod';
import {
  adjustmentReasonSchema,
  canIncreaseStock,
  createAdjustmentFormSchema,
  getAdjustedQuantity,
  isMeasuredUnit,
  toMilli,
  type StoreDocument,
} from '@marchante/domain';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Chip } from '@/components/atoms/Chip';
import { Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Field } from '@/components/molecules/Field';
import { FormTextField, useFormField } from '@/components/molecules/FormTextField';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { ValueRow } from '@/components/molecules/ValueRow';
import { Screen } from '@/components/templates/Screen';
import { useLossCheck } from '@/hooks/inventory/useLossCheck';
import { useStockActions } from '@/hooks/inventory/useStockActions';
import { useStockQuantity } from '@/hooks/inventory/useStockQuantity';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDocument } from '@/hooks/useDocuments';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormat } from '@/hooks/useFormat';
import { useScreenExit } from '@/hooks/useScreenExit';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { MissingDocumentScreen } from './MissingDocumentScreen';

export function StockAdjustmentScreen() {
  const { t } = useTranslation();
  const product = useDocument('products', useScreenParams<'StockAdjustment'>().productId);
  if (!product) return <MissingDocumentScreen title={t('inventory.adjustment.title')} />;
  return <StockAdjustmentForm product={product} />;
}

function StockAdjustmentForm({ product }: { product: StoreDocument<'products'> }) {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { showToast } = useFeedback();
  const { formatStock } = useFormat();
  const checkLoss = useLossCheck();
  const { adjustStock } = useStockActions(product.id);
  const stockMilli = useStockQuantity(product.id);
  const { baseUnit } = product;

  const schema = createAdjustmentFormSchema(baseUnit);
  const { control, handleSubmit, formState } = useForm({
    mode: 'onTouched',
    resolver: zodResolver(schema),
    defaultValues: { reason: '', isIncrease: false, quantity: '', note: '' },
  });
  const reasonField = useFormField({ control, name: 'reason' });
  const directionField = useFormField({ control, name: 'isIncrease' });
  const reason = adjustmentReasonSchema.safeParse(reasonField.value).data;
  const adjustment = schema.safeParse(useWatch({ control })).data;
  const resultMilli = adjustment && getAdjustedQuantity(stockMilli, adjustment.deltaMilli);
  const formatKnownStock = (milli: number | undefined) =>
    milli === undefined ? t('inventory.levels.unknown') : formatStock(milli, baseUnit);
  const { allowLeaving } = useDiscardGuard(formState.isDirty);

  const save = useAction(
    handleSubmit(async (values) => {
      const loss = { productId: product.id, quantityMilli: toMilli(-values.deltaMilli) };
      if (values.deltaMilli < 0 && !(await checkLoss([loss]))) return;
      await adjustStock(values);
      allowLeaving();
      closeScreen();
      showToast({ message: t('inventory.adjustment.saved') });
    }),
  );

  return (
    <Screen
      title={t('inventory.adjustment.title')}
      footer={
        <Button
          label={t('inventory.adjustment.save')}
          isLoading={save.isRunning}
          onPress={save.run}
        />
      }
    >
      <Card>
        <Text variant="button">{product.name}</Text>
        <ValueRow label={t('inventory.adjustment.before')} value={formatKnownStock(stockMilli)} />
        <ValueRow
          label={t('inventory.adjustment.after')}
          value={adjustment ? formatKnownStock(resultMilli) : '—'}
          valueColor={resultMilli !== undefined && resultMilli < 0 ? 'danger' : 'default'}
        />
      </Card>
      <Field label={t('inventory.adjustment.reason')} error={reasonField.error}>
        <Row wrap gap="md">
          {adjustmentReasonSchema.options.map((option) => (
            <Chip
              key={option}
              label={t(`inventory.adjustmentReasons.${option}`)}
              isSelected={option === reason}
              onPress={() => reasonField.onChange(option)}
            />
          ))}
        </Row>
      </Field>
      {reason && canIncreaseStock(reason) && (
        <SegmentedControl
          value={Boolean(directionField.value)}
          onChange={directionField.onChange}
          choices={[
            { value: false, label: t('inventory.adjustment.decrease') },
            { value: true, label: t('inventory.adjustment.increase') },
          ]}
        />
      )}
      <FormTextField
        control={control}
        name="quantity"
        label={t('inventory.quantity')}
        suffix={t(`inventory.units.${baseUnit}`)}
        inputMode={isMeasuredUnit(baseUnit) ? 'decimal' : 'numeric'}
      />
      <FormTextField control={control} name="note" label={t('inventory.note')} />
    </Screen>
  );
}

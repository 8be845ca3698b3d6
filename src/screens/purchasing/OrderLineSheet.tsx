import { zodResolver } from '@hookform/resolvers/zod';
import {
  calculateOrderLineTotal,
  createOrderLineFormSchema,
  formatMoney,
  formatMoneyInput,
  formatQuantityInput,
  getOrderLineUnit,
  getPresentations,
  getUnitSymbol,
  type OrderLine,
} from '@marchante/domain';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { Row } from '@/components/atoms/Stack';
import { Field } from '@/components/molecules/Field';
import { FormTextField } from '@/components/molecules/FormTextField';
import { Sheet } from '@/components/organisms/Sheet';
import type { OrderLinesEditor } from '@/hooks/purchasing/useOrderLines';
import { usePermission } from '@/hooks/useAccess';
import { useDocument } from '@/hooks/useDocuments';

import { PresentationChips } from '../shared/PresentationChips';

interface OrderLineSheetProps {
  line: OrderLine;
  createLine: OrderLinesEditor['createLine'];
  onSave(line: OrderLine): void;
  /** Undefined for a line that is not yet in the order. */
  onRemove?(): void;
  onClose(): void;
}

const formatCostInput = ({ unitCostCents }: OrderLine) =>
  unitCostCents === null ? '' : formatMoneyInput(unitCostCents);

export function OrderLineSheet({ onClose, onRemove, ...formProps }: OrderLineSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      isProtected
      title={formProps.line.name}
      headerRight={
        onRemove && (
          <IconButton icon="trash-can-outline" label={t('common.remove')} onPress={onRemove} />
        )
      }
      onClose={onClose}
    >
      <OrderLineForm {...formProps} />
    </Sheet>
  );
}

function OrderLineForm({
  line: initialLine,
  createLine,
  onSave,
}: Omit<OrderLineSheetProps, 'onClose' | 'onRemove'>) {
  const { t } = useTranslation();
  const canViewCost = usePermission('viewCost');
  const product = useDocument('products', initialLine.productId);
  const [line, setLine] = useState(initialLine);
  const presentations = product ? getPresentations(product) : [];
  const unitSymbol = getUnitSymbol(getOrderLineUnit(line));

  const schema = createOrderLineFormSchema(line);
  const { control, handleSubmit, setValue } = useForm({
    mode: 'onTouched',
    resolver: zodResolver(schema),
    defaultValues: {
      quantity: formatQuantityInput(line.quantityMilli),
      cost: formatCostInput(line),
      isCostTotal: false,
      expiryDate: null,
    },
  });
  const values = schema.safeParse(useWatch({ control })).data;
  const hasTotal = canViewCost && values && values.unitCostCents !== null;

  function selectPresentation(selectedLine: OrderLine): void {
    if (selectedLine.presentationId === line.presentationId) return;
    setLine(selectedLine);
    setValue('cost', formatCostInput(selectedLine));
  }

  return (
    <>
      {product && presentations.length > 1 && (
        <Field label={t('purchasing.lines.presentation')}>
          <PresentationChips
            presentations={presentations}
            selectedId={line.presentationId}
            onSelect={(presentation) => selectPresentation(createLine(product, presentation))}
          />
        </Field>
      )}
      <Row align="flex-start" gap="md">
        <FormTextField
          fill
          selectTextOnFocus
          control={control}
          name="quantity"
          label={t('inventory.quantity')}
          suffix={unitSymbol}
          inputMode={unitSymbol ? 'decimal' : 'numeric'}
        />
        {canViewCost && (
          <FormTextField
            fill
            selectTextOnFocus
            control={control}
            name="cost"
            label={t('purchasing.lines.unitCost', { label: line.presentationLabel.toLowerCase() })}
            prefix="$"
            inputMode="decimal"
          />
        )}
      </Row>
      <Button
        label={t('common.done')}
        detail={hasTotal ? formatMoney(calculateOrderLineTotal(values)) : undefined}
        onPress={handleSubmit((editedLine) => onSave(editedLine))}
      />
    </>
  );
}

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

import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { Row } from '@/components/atoms/Stack';
import { Field } from '@/components/molecules/Field';
import { FormTextField } from '@/components/molecules/FormTextField';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { Sheet } from '@/components/organisms/Sheet';
import type { OrderLinesEditor } from '@/hooks/purchasing/useOrderLines';
import { usePermission } from '@/hooks/useAccess';
import { useDocument } from '@/hooks/useDocuments';
import { useTranslation } from '@/i18n/useTranslation';

import { ExpiryField } from './ExpiryField';
import { PresentationChips } from '../shared/PresentationChips';

interface OrderLineSheetProps {
  line: OrderLine;
  /** A received line can be entered by its total, and takes an expiry date. */
  isReceipt: boolean;
  createLine: OrderLinesEditor['createLine'];
  onSave(line: OrderLine): void;
  /** Undefined for a line that is not yet in the order. */
  onRemove?(): void;
  onClose(): void;
}

function formatCostInput(line: OrderLine, isCostTotal: boolean): string {
  if (line.unitCostCents === null) return '';
  return formatMoneyInput(isCostTotal ? calculateOrderLineTotal(line) : line.unitCostCents);
}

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
  isReceipt,
  createLine,
  onSave,
}: Omit<OrderLineSheetProps, 'onClose' | 'onRemove'>) {
  const { t } = useTranslation();
  const canViewCost = usePermission('viewCost');
  const product = useDocument('products', initialLine.productId);
  const [line, setLine] = useState(initialLine);
  const presentations = product ? getPresentations(product) : [];
  const unitSymbol = getUnitSymbol(getOrderLineUnit(line));

  const isWeighed = getOrderLineUnit(line) === 'kg';

  const schema = createOrderLineFormSchema(line);
  const hasTotalCost = line.totalCostCents !== undefined;
  const { control, handleSubmit, setValue } = useForm({
    mode: 'onTouched',
    resolver: zodResolver(schema),
    defaultValues: {
      quantity: formatQuantityInput(line.quantityMilli),
      cost: formatCostInput(line, hasTotalCost),
      isCostTotal: hasTotalCost,
      expiryDate: line.expiryDate ?? null,
    },
  });
  const values = useWatch({ control });
  const { isCostTotal = false, expiryDate = null } = values;
  const editedLine = schema.safeParse(values).data;
  const unitCostCents = canViewCost ? (editedLine?.unitCostCents ?? undefined) : undefined;
  const presentationLabel = line.presentationLabel.toLowerCase();
  const unitCostLabel = t('purchasing.lines.unitCost', { label: presentationLabel });

  function selectPresentation(selectedLine: OrderLine): void {
    if (selectedLine.presentationId === line.presentationId) return;
    setLine(selectedLine);
    if (!isCostTotal) setValue('cost', formatCostInput(selectedLine, false));
  }

  function selectCostMode(isTotal: boolean): void {
    setValue('isCostTotal', isTotal);
    if (editedLine) setValue('cost', formatCostInput(editedLine, isTotal));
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
      {isReceipt && canViewCost && (
        <SegmentedControl
          value={isCostTotal}
          onChange={selectCostMode}
          choices={[
            { value: false, label: t('purchasing.lines.byUnit') },
            { value: true, label: t('purchasing.lines.byTotal') },
          ]}
        />
      )}
      <Row align="flex-start" gap="md">
        <FormTextField
          fill
          selectTextOnFocus
          control={control}
          name="quantity"
          label={t(
            isCostTotal && isWeighed ? 'purchasing.lines.actualWeight' : 'inventory.quantity',
          )}
          suffix={unitSymbol}
          inputMode={unitSymbol ? 'decimal' : 'numeric'}
        />
        {canViewCost && (
          <FormTextField
            fill
            selectTextOnFocus
            control={control}
            name="cost"
            label={isCostTotal ? t('purchasing.lines.totalCost') : unitCostLabel}
            hint={
              isCostTotal && unitCostCents !== undefined
                ? t('purchasing.lines.costPer', {
                    cost: formatMoney(unitCostCents),
                    label: presentationLabel,
                  })
                : undefined
            }
            prefix="$"
            inputMode="decimal"
          />
        )}
      </Row>
      {isReceipt && product?.tracksStock && (
        <ExpiryField expiryDate={expiryDate} onChange={(date) => setValue('expiryDate', date)} />
      )}
      <Button
        label={t('common.done')}
        detail={
          editedLine && unitCostCents !== undefined
            ? formatMoney(calculateOrderLineTotal(editedLine))
            : undefined
        }
        onPress={handleSubmit((savedLine) => onSave(savedLine))}
      />
    </>
  );
}

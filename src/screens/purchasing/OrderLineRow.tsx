import {
  calculateOrderLineTotal,
  formatMoney,
  formatQuantity,
  getOrderLineUnit,
  type Cents,
  type OrderLine,
} from '@marchante/domain';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Touchable } from '@/components/atoms/Touchable';
import { Stepper } from '@/components/molecules/Stepper';
import { usePresentationFormat } from '@/hooks/purchasing/useOrderTicket';
import { usePermission } from '@/hooks/useAccess';
import { useDocument } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';

import { ProductPicture } from '../shared/ProductPicture';

interface OrderLineRowProps {
  line: OrderLine;
  /** While receiving, the same line as it was ordered. */
  orderedLine?: OrderLine;
  /** While receiving, what the presentation last cost, when that differs. */
  lastCostCents?: Cents;
  onEdit(): void;
  onStep(step: 1 | -1): void;
}

const formatLineQuantity = (line: OrderLine) =>
  formatQuantity(line.quantityMilli, getOrderLineUnit(line));

export function OrderLineRow({
  line,
  orderedLine,
  lastCostCents,
  onEdit,
  onStep,
}: OrderLineRowProps) {
  const { t } = useTranslation();
  const canViewCost = usePermission('viewCost');
  const presentation = usePresentationFormat()(line);
  const { formatDate } = useFormat();
  const product = useDocument('products', line.productId);
  const hasPicture = !useIsNarrowScreen();
  const { name, unitCostCents, expiryDate } = line;
  const unitCost =
    unitCostCents === null ? t('purchasing.lines.noCost') : formatMoney(unitCostCents);
  return (
    <Row style={styles.row}>
      {hasPicture && <ProductPicture product={product} size={32} />}
      <Touchable
        aria-label={t('purchasing.lines.edit', { name })}
        onPress={onEdit}
        style={styles.details}
      >
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="secondary">
          {canViewCost ? `${presentation} · ${unitCost}` : presentation}
        </Text>
        {lastCostCents !== undefined && unitCostCents !== null && (
          <Text variant="captionStrong" color={unitCostCents > lastCostCents ? 'danger' : 'info'}>
            {t('prices.costChange', { from: formatMoney(lastCostCents), to: unitCost })}
          </Text>
        )}
        {expiryDate ? (
          <Text variant="caption" color="secondary">
            {t('purchasing.lines.expires', { date: formatDate(expiryDate) })}
          </Text>
        ) : null}
        {orderedLine && orderedLine.quantityMilli !== line.quantityMilli && (
          <Text variant="captionStrong" color="warning">
            {t('purchasing.lines.ordered', { quantity: formatLineQuantity(orderedLine) })}
          </Text>
        )}
      </Touchable>
      <Column gap="xs" align="flex-end">
        <Stepper
          label={name}
          value={formatLineQuantity(line)}
          onStep={onStep}
          onPressValue={onEdit}
        />
        {canViewCost && unitCostCents !== null && (
          <Text variant="captionStrong">{formatMoney(calculateOrderLineTotal(line))}</Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: SPACING.sm },
  details: { flex: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});

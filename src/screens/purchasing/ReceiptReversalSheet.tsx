import {
  calculateOrderDebt,
  countRecountedProducts,
  formatMoney,
  getReversalRefund,
  type GoodsReceipt,
  type StoreDocument,
} from '@marchante/domain';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { Sheet } from '@/components/organisms/Sheet';
import { useDocumentReader } from '@/hooks/inventory/useDocumentReader';
import { useOrderActions } from '@/hooks/purchasing/useOrderActions';
import { useOpenShift } from '@/hooks/shifts/useOpenShift';
import { useAction } from '@/hooks/useAction';
import { useTranslation } from '@/i18n/useTranslation';

const REVERSAL_COLLECTIONS = ['shifts', 'stock'] as const;

interface ReceiptReversalSheetProps {
  order: StoreDocument<'purchaseOrders'>;
  receipt: GoodsReceipt;
  onClose(): void;
}

export function ReceiptReversalSheet({ order, receipt, onClose }: ReceiptReversalSheetProps) {
  const { t } = useTranslation();
  const documents = useDocumentReader(REVERSAL_COLLECTIONS);
  const { reverseReceipt } = useOrderActions();
  const refund = getReversalRefund(receipt, useOpenShift()?.id ?? null, documents);
  // The choice names its shift, so that it does not pass to another drawer when that shift closes.
  const [chosenShiftId, setChosenShiftId] = useState(refund?.isPayingShift ? refund.shiftId : null);
  const debtCents = calculateOrderDebt(order);
  const recountedCount = countRecountedProducts(receipt, documents);
  const refundShiftId = chosenShiftId === refund?.shiftId ? chosenShiftId : null;

  const reverse = useAction(async () => {
    await reverseReceipt(
      order,
      receipt,
      refund && refundShiftId ? { amountCents: refund.amountCents, shiftId: refundShiftId } : null,
    );
    onClose();
  }, 'inline');

  const getRefundHint = () => {
    if (!refund?.shiftId) return 'noShift';
    return refund.isPayingShift ? 'payingShift' : 'otherShift';
  };

  return (
    <Sheet title={t('purchasing.reversal.title')} onClose={onClose}>
      <Text color="secondary">
        {[
          t('purchasing.reversal.effects'),
          debtCents > 0 && t('purchasing.reversal.debt', { amount: formatMoney(debtCents) }),
          t('purchasing.reversal.next'),
        ]
          .filter(Boolean)
          .join(' ')}
      </Text>
      {recountedCount > 0 && (
        <Notice message={t('purchasing.reversal.recounted', { count: recountedCount })} />
      )}
      {refund && (
        <RowGroup>
          <SwitchRow
            label={t('purchasing.reversal.refund', { amount: formatMoney(refund.amountCents) })}
            description={t(`purchasing.reversal.refundHints.${getRefundHint()}`)}
            value={Boolean(refundShiftId)}
            disabled={!refund.shiftId}
            onChange={(isRefunded) => setChosenShiftId(isRefunded ? refund.shiftId : null)}
          />
        </RowGroup>
      )}
      {reverse.errorMessage ? <Notice tone="danger" message={reverse.errorMessage} /> : null}
      <Button
        variant="danger"
        size="large"
        label={t('purchasing.reversal.confirm')}
        isLoading={reverse.isRunning}
        onPress={reverse.run}
      />
    </Sheet>
  );
}

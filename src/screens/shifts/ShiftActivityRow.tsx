import { formatSignedMoney, type ShiftActivity } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { usePermission } from '@/hooks/useAccess';
import { useDocument } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';
import type { IconName } from '@/theme/icons';

import { CashMovementSheet } from './CashMovementSheet';

const ACTIVITY_ICONS: Record<ShiftActivity['type'], IconName> = {
  sale: 'cart-outline',
  void: 'cancel',
  return: 'arrow-u-left-top',
  customerPayment: 'hand-coin-outline',
  customerPaymentVoid: 'cancel',
  payout: 'wallet-outline',
  layawayPayment: 'tag-heart-outline',
  layawayRefund: 'tag-off-outline',
  cashIn: 'cash-plus',
  cashOut: 'cash-minus',
  depositRefund: 'bottle-soda-classic-outline',
  cashMovementVoid: 'cancel',
  rejectedItem: 'alert-outline',
};

interface ShiftActivityRowProps {
  entry: ShiftActivity;
  /** Any other author is named. */
  shiftMemberId: string;
}

export function ShiftActivityRow({ entry, shiftMemberId }: ShiftActivityRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormat();
  const { type, amountCents, createdAtMs, saleId, layawayId, customerId, memberId } = entry;
  const customer = useDocument('customers', customerId);
  const otherAuthor = useDocument('members', memberId === shiftMemberId ? null : memberId);
  const cashMovement = useDocument('cashMovements', entry.id);
  const isSaleCached = Boolean(useDocument('sales', saleId));
  const readsAllSales = usePermission('viewAllShifts');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const description = customer?.name ?? entry.description;
  const typeLabel = t(`shifts.activity.${type}`);

  function getPressHandler() {
    if (cashMovement) return () => setIsSheetOpen(true);
    if (layawayId) return () => navigation.navigate('LayawayDetail', { layawayId });
    // The owner can refund a colleague's sale from a cashier's drawer, and the cashier cannot read that sale.
    const canOpenSale = saleId && (readsAllSales || isSaleCached || !otherAuthor);
    if (canOpenSale) return () => navigation.navigate('SaleDetail', { saleId });
    return customerId ? () => navigation.navigate('CustomerDetail', { customerId }) : undefined;
  }

  const tone = amountCents < 0 ? 'warning' : 'success';
  return (
    <>
      <ListRow
        title={description ?? typeLabel}
        subtitle={[description && typeLabel, otherAuthor?.displayName, formatTime(createdAtMs)]
          .filter(Boolean)
          .join(' · ')}
        value={formatSignedMoney(amountCents)}
        leading={
          <IconTile icon={ACTIVITY_ICONS[type]} tone={cashMovement?.voided ? 'neutral' : tone} />
        }
        onPress={getPressHandler()}
      />
      {isSheetOpen && cashMovement && (
        <CashMovementSheet movement={cashMovement} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

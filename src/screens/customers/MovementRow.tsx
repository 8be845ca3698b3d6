import {
  formatSignedMoney,
  formatMoney,
  type CreditMovement,
  type LedgerEntry,
} from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { useWorkspace } from '@/hooks/appContext';
import { getMovementLabel } from '@/hooks/customers/movementLabel';
import { usePermission } from '@/hooks/useAccess';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';
import type { IconName } from '@/theme/icons';
import type { Tone } from '@/theme/tokens';

const APPEARANCES: Record<CreditMovement['type'], { icon: IconName; tone: Tone }> = {
  opening: { icon: 'notebook-outline', tone: 'warning' },
  openingCorrection: { icon: 'notebook-edit-outline', tone: 'warning' },
  charge: { icon: 'cart-outline', tone: 'accent' },
  payment: { icon: 'cash', tone: 'success' },
  void: { icon: 'cancel', tone: 'danger' },
  return: { icon: 'arrow-u-left-top', tone: 'info' },
  payout: { icon: 'wallet-outline', tone: 'warning' },
  layaway: { icon: 'tag-heart-outline', tone: 'accent' },
};

interface MovementRowProps {
  entry: LedgerEntry;
  onOpenPayment(paymentId: string): void;
}

export function MovementRow({
  entry: { movement, balanceCents },
  onOpenPayment,
}: MovementRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormat();
  const { member } = useWorkspace();
  const readsAllSales = usePermission('viewAllShifts');
  const readsOwnSales = usePermission('sell');
  const { saleId, layawayId, type, memberId, isVoided } = movement;
  const { icon, tone } = APPEARANCES[type];
  // The author of a void or return can differ from the author of its sale.
  const isOwnSale = type === 'charge' && memberId === member.id;
  const canOpenSale = saleId && (readsAllSales || (readsOwnSales && isOwnSale));

  function getPressHandler() {
    if (type === 'payment') return () => onOpenPayment(movement.id);
    if (layawayId && readsOwnSales)
      return () => navigation.navigate('LayawayDetail', { layawayId });
    return canOpenSale ? () => navigation.navigate('SaleDetail', { saleId }) : undefined;
  }

  return (
    <ListRow
      title={getMovementLabel(t, movement)}
      subtitle={[
        formatDayAndTime(movement.createdAtMs),
        isVoided && t('customers.paymentVoid.voided'),
      ]
        .filter(Boolean)
        .join('\n')}
      leading={<IconTile icon={icon} tone={isVoided ? 'neutral' : tone} />}
      value={formatSignedMoney(movement.deltaCents)}
      detail={t(
        balanceCents < 0 ? 'customers.detail.inFavorAfter' : 'customers.detail.balanceAfter',
        { amount: formatMoney(Math.abs(balanceCents)) },
      )}
      onPress={getPressHandler()}
    />
  );
}

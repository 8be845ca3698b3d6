import { formatMoney, type StoreDocument } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/atoms/Button';
import { Column } from '@/components/atoms/Stack';
import { MainFigure } from '@/components/molecules/MainFigure';
import { Sheet } from '@/components/organisms/Sheet';
import { useChargeAttachment } from '@/hooks/terminals/useUnattachedCharges';
import { useAction } from '@/hooks/useAction';
import { useDocument } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';

import { ChargeMessage } from './ChargeMessage';
import { PendingCharge } from './PendingCharge';
import { RefundButton } from './RefundButton';

interface UnattachedChargeProps {
  charge: StoreDocument<'payments'>;
  onClose(): void;
}

function ApprovedCharge({ charge, onUsed }: { charge: StoreDocument<'payments'>; onUsed(): void }) {
  const { t } = useTranslation();
  const { sale, isInCart, fitsCart, canAttachToSale, moveToCart, attachToSale } =
    useChargeAttachment(charge);
  const attach = useAction(attachToSale);
  const payCart = useAction(async () => {
    if (!isInCart) await moveToCart();
    onUsed();
  });

  function getExplanation() {
    if (!sale) return fitsCart ? 'fitsCart' : 'noSale';
    return canAttachToSale ? 'recordedAsCard' : 'paidTwice';
  }

  const values = { receiptNumber: sale?.receiptNumber };
  return (
    <>
      <ChargeMessage
        icon="credit-card-check-outline"
        tone="warning"
        title={t('terminals.unattached.charged')}
        message={t(`terminals.unattached.${getExplanation()}`, values)}
      />
      <Column gap="sm">
        {canAttachToSale && (
          <Button label={t('terminals.unattached.attach', values)} onPress={attach.run} />
        )}
        {fitsCart && !canAttachToSale && (
          <Button label={t('terminals.unattached.useInCart')} onPress={payCart.run} />
        )}
        <RefundButton charge={charge} refundTotalCents={charge.amountCents} />
      </Column>
    </>
  );
}

export function UnattachedChargeSheet({ charge, onClose }: UnattachedChargeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormat();
  const member = useDocument('members', charge.memberId);

  function openPayment() {
    onClose();
    navigation.navigate('Payment');
  }

  return (
    <Sheet
      title={t('common.paymentMethods.terminal_point')}
      subtitle={[formatDayAndTime(charge.createdAtMs), member?.displayName]
        .filter(Boolean)
        .join(' · ')}
      onClose={onClose}
    >
      <MainFigure value={formatMoney(charge.amountCents - charge.refundedCents)} />
      {charge.status === 'approved' ? (
        <ApprovedCharge charge={charge} onUsed={openPayment} />
      ) : (
        <PendingCharge charge={charge} />
      )}
    </Sheet>
  );
}

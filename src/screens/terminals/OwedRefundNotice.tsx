import { formatMoney, getOwedRefund } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { Notice } from '@/components/molecules/Notice';
import { useUnresolvedCharges } from '@/hooks/terminals/useSaleCharges';
import { useTranslation } from '@/i18n/useTranslation';

/** Shows the oldest refund that a void or return still owes to a Point payment's card, until it is made. */
export function OwedRefundNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [charge, ...otherCharges] = useUnresolvedCharges().filter(
    (candidate) => getOwedRefund(candidate) > 0,
  );
  if (!charge?.saleId) return null;
  const { saleId } = charge;
  return (
    <Notice
      tone="warning"
      icon="credit-card-refund-outline"
      title={t('terminals.refund.reminderTitle', { amount: formatMoney(getOwedRefund(charge)) })}
      message={
        otherCharges.length > 0
          ? t('terminals.refund.otherReminders', { count: otherCharges.length })
          : t('terminals.refund.reminderMessage')
      }
      action={{
        label: t('terminals.refund.openSale'),
        onPress: () => navigation.navigate('SaleDetail', { saleId }),
      }}
    />
  );
}

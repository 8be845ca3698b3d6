import { calculateAmountToCharge, calculateCashDue, formatMoney } from '@marchante/domain';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/atoms/Text';
import { useCart } from '@/hooks/checkout/useCart';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/tokens';

/** The cart's total in cash. Renders nothing when rounding leaves it alone, or once a part is paid. */
export function CashTotalHint() {
  const { t } = useTranslation();
  const { cashRounding } = useStoreProfile();
  const cashCents = useCart(({ cart }) => {
    const totalCents = calculateAmountToCharge(cart);
    const roundedCents = calculateCashDue(totalCents, cashRounding);
    return roundedCents === totalCents || cart.payments.length > 0 ? undefined : roundedCents;
  });
  if (cashCents === undefined) return null;
  return (
    <Text variant="caption" color="secondary" align="right" style={styles.hint}>
      {t('pricing.cart.inCash', { amount: formatMoney(cashCents) })}
    </Text>
  );
}

const styles = StyleSheet.create({ hint: { marginTop: -SPACING.xs } });

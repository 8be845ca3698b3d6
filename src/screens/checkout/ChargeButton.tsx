import { calculateAmountToCharge, formatMoney } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/atoms/Button';
import { useCart } from '@/hooks/checkout/useCart';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from '@/i18n/useTranslation';

export function ChargeButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const totalCents = useCart(({ cart }) => calculateAmountToCharge(cart));
  const hasLines = useCart(({ cart }) => cart.lines.length > 0);
  const { hideToast } = useFeedback();

  function openPayment(): void {
    // A toast's Undo would cover the cash keypad, and change the total during the payment.
    hideToast();
    navigation.navigate('Payment');
  }

  return (
    <Button
      fill
      label={t('checkout.charge')}
      detail={formatMoney(totalCents)}
      disabled={!hasLines}
      onPress={openPayment}
    />
  );
}

import {
  calculateDiscount,
  formatMoney,
  FULL_DISCOUNT_BASIS_POINTS,
  getLineDiscountBase,
  getSaleDiscountBase,
  parseMoney,
  ZERO_CENTS,
  type CartEntry,
  type Discount,
} from '@marchante/domain';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Keypad } from '@/components/molecules/Keypad';
import { MainFigure } from '@/components/molecules/MainFigure';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { Sheet } from '@/components/organisms/Sheet';
import { useCart } from '@/hooks/checkout/useCart';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { useTranslation } from '@/i18n/useTranslation';

const TYPES: Discount['type'][] = ['percent', 'amount'];

/** Sets the discount of `line`, or of the whole sale without one. */
export function DiscountSheet({ line }: { line?: CartEntry }) {
  const { t } = useTranslation();
  const { closeSheet, saveLine } = useCheckoutActions();
  const cart = useCart((state) => state.cart);
  const updateCart = useCart((state) => state.updateCart);
  const currentDiscount = (line ?? cart).discount;
  const [type, setType] = useState(currentDiscount?.type ?? 'percent');
  const [text, setText] = useState('');

  const subtotalCents = line ? getLineDiscountBase(cart, line.id) : getSaleDiscountBase(cart);
  // A percentage with two decimals parses to basis points as pesos do to centavos.
  const hundredths = parseMoney(text) ?? ZERO_CENTS;
  const isPercent = type === 'percent';
  const discount: Discount = isPercent
    ? { type, basisPoints: hundredths }
    : { type, amountCents: hundredths };
  const isTooLarge = hundredths > (isPercent ? FULL_DISCOUNT_BASIS_POINTS : subtotalCents);

  function saveDiscount(nextDiscount: Discount | null): void {
    if (line) saveLine({ ...line, discount: nextDiscount });
    else updateCart((current) => ({ ...current, discount: nextDiscount }));
    closeSheet();
  }

  return (
    <Sheet
      title={t(line ? 'checkout.discount.title' : 'checkout.discount.sale')}
      subtitle={`${line?.name ?? t('payment.ticket.subtotal')} · ${formatMoney(subtotalCents)}`}
      onClose={closeSheet}
    >
      <SegmentedControl
        choices={TYPES.map((value) => ({ value, label: t(`checkout.discount.${value}`) }))}
        value={type}
        onChange={setType}
      />
      <MainFigure
        value={isPercent ? `${text || '0'}%` : formatMoney(hundredths)}
        color={isTooLarge ? 'danger' : 'default'}
      />
      {isTooLarge && (
        <Text variant="caption" color="danger" align="center" role="alert">
          {t('checkout.discount.tooLarge', {
            limit: isPercent ? '100%' : formatMoney(subtotalCents),
          })}
        </Text>
      )}
      <Keypad value={text} onChange={setText} decimalCount={2} />
      <Row>
        {currentDiscount && (
          <IconButton
            variant="danger"
            size="large"
            icon="trash-can-outline"
            label={t('checkout.discount.remove')}
            onPress={() => saveDiscount(null)}
          />
        )}
        <Button
          fill
          label={t('checkout.discount.apply')}
          detail={formatMoney(isTooLarge ? 0 : -calculateDiscount(discount, subtotalCents))}
          disabled={hundredths === 0 || isTooLarge}
          onPress={() => saveDiscount(discount)}
        />
      </Row>
    </Sheet>
  );
}

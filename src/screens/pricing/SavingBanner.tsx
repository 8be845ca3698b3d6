import { findNextOffer, formatMoney, getPricedCart, sumDiscounts } from '@marchante/domain';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/atoms/Icon';
import { Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { useCart } from '@/hooks/checkout/useCart';
import { useTranslation } from '@/i18n/useTranslation';
import { usePalette } from '@/theme/themes';
import { RADIUS, SPACING } from '@/theme/tokens';

/** What the cart's promotions save, and what a few more units would cost. Renders nothing without either. */
export function SavingBanner() {
  const { t } = useTranslation();
  const backgroundColor = usePalette().tones.success.fill;
  const cart = useCart((state) => state.cart);
  const savingCents = sumDiscounts(getPricedCart(cart).lines, 'promotion');
  const offer = findNextOffer(cart);
  if (savingCents === 0 && !offer) return null;

  return (
    <Row aria-live="polite" style={[styles.banner, { backgroundColor }]}>
      <Icon name="tag-heart-outline" color="success" />
      {savingCents > 0 && (
        <Text variant="bodyStrong" color="success">
          {t('pricing.cart.saving', { amount: formatMoney(savingCents) })}
        </Text>
      )}
      {offer && (
        <Text variant="caption" color="success" align={savingCents > 0 ? 'right' : 'left'} fill>
          {t(offer.extraCents > 0 ? 'pricing.cart.nextOffer' : 'pricing.cart.nextOfferFree', {
            quantity: offer.count,
            name: offer.name,
            amount: formatMoney(offer.extraCents),
          })}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.card },
});

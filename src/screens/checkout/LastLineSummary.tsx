import {
  calculateDeposit,
  calculatePrincipal,
  describeSaleLine,
  formatMoney,
  getPricedCart,
  isMeasuredLine,
  ONE_UNIT,
  type CartEntry,
} from '@marchante/domain';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/atoms/Icon';
import { IconButton } from '@/components/atoms/IconButton';
import { Text } from '@/components/atoms/Text';
import { Touchable } from '@/components/atoms/Touchable';
import { useCart } from '@/hooks/checkout/useCart';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { useDocument } from '@/hooks/useDocuments';
import { useTranslation } from '@/i18n/useTranslation';
import { COMPACT_MAX_FONT_SCALE, SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { CustomerBadge } from './CustomerBadge';

/** The count of lines and the last of them. It opens the cart, and undoes the last tap. */
export function LastLineSummary() {
  const { t } = useTranslation();
  const { showCart } = useCheckoutActions();
  const cart = useCart((state) => state.cart);
  const customer = useDocument('customers', cart.customerId);
  const line = getPricedCart(cart).lines.at(-1);

  const count = line
    ? t('checkout.bar.lineCount', { count: cart.lines.length })
    : t('checkout.bar.empty');
  const title = line && customer ? `${count} · ${customer.name}` : count;
  const description = line && describeSaleLine(line);
  const amount =
    line && formatMoney(line.totalCents + calculateDeposit(line) + calculatePrincipal(line));
  return (
    <>
      <Touchable
        aria-label={t('checkout.bar.openCart')}
        aria-valuetext={[title, description, amount].filter(Boolean).join(', ')}
        onPress={showCart}
        style={styles.summary}
      >
        <Icon name="chevron-up" />
        <View style={styles.texts}>
          <Text variant="captionStrong" {...LINE_PROPS}>
            {title}
          </Text>
          <View style={styles.lastLine}>
            <Text variant="caption" color="secondary" style={styles.description} {...LINE_PROPS}>
              {description ?? t('checkout.bar.hint')}
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {amount}
            </Text>
          </View>
        </View>
      </Touchable>
      {line ? <UndoButton line={line} /> : <CustomerBadge />}
    </>
  );
}

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE };

function UndoButton({ line }: { line: CartEntry }) {
  const { t } = useTranslation();
  const { undoLastAddition } = useCheckoutActions();
  return (
    <View style={styles.undo}>
      <IconButton
        icon="undo-variant"
        label={t('checkout.bar.undo', { name: line.name })}
        isRepeatable={!isMeasuredLine(line) && line.quantityMilli > ONE_UNIT}
        onPress={undoLastAddition}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  texts: { flex: 1 },
  lastLine: { flexDirection: 'row', gap: 6 },
  description: { flexShrink: 1 },
  undo: { marginRight: -SPACING.md },
});

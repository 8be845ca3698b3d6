import { getCashToGive, formatMoney, type StoreDocument } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/atoms/Icon';
import { IconButton } from '@/components/atoms/IconButton';
import { Text } from '@/components/atoms/Text';
import { Touchable } from '@/components/atoms/Touchable';
import { useWorkspace } from '@/hooks/appContext';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { useSaleTicket } from '@/hooks/payment/useSaleTicket';
import { usePairedPrinter } from '@/hooks/printing/usePairedPrinter';
import { useTranslation } from '@/i18n/useTranslation';
import { COMPACT_MAX_FONT_SCALE, SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { InvoiceButton } from '../invoices/InvoiceButton';
import { PrintSaleButton } from '../printing/PrintSaleButton';
import { ShareTicketSheet } from '../shared/ShareTicketSheet';

type Sale = StoreDocument<'sales'>;

/** Confirms the sale that has just ended, and keeps its receipt, share or print, and invoice one tap away. */
export function LastSaleSummary({ sale, isCartVisible }: { sale: Sale; isCartVisible: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showCart } = useCheckoutActions();
  const [isSharing, setIsSharing] = useState(false);
  const { documents } = useWorkspace();
  const printer = usePairedPrinter();
  const isVoided = sale.status === 'voided';
  const changeCents = getCashToGive(sale, documents);

  const total = formatMoney(sale.totalCents);
  const change = changeCents > 0 && `${t('payment.change')} ${formatMoney(changeCents)}`;
  const caption = isVoided ? t('checkout.bar.voided') : change;
  return (
    <>
      {!isCartVisible && (
        <View style={styles.openCart}>
          <IconButton icon="chevron-up" label={t('checkout.bar.openCart')} onPress={showCart} />
        </View>
      )}
      <Touchable
        aria-label={[t('checkout.lastSale'), total, caption].filter(Boolean).join(', ')}
        aria-live="polite"
        onPress={() => navigation.navigate('Receipt', { saleId: sale.id })}
        style={styles.summary}
      >
        <Icon
          name={isVoided ? 'cancel' : 'check-circle'}
          size={20}
          color={isVoided ? 'danger' : 'success'}
        />
        <View style={styles.texts}>
          <Text variant="captionStrong" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {total}
          </Text>
          <Text
            variant="caption"
            color={isVoided ? 'danger' : 'secondary'}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {caption || t('checkout.lastSale')}
          </Text>
        </View>
      </Touchable>
      {/* A small phone has room for one of the two. The receipt has both. */}
      {printer ? (
        <PrintSaleButton sale={sale} />
      ) : (
        <IconButton
          icon="share-variant-outline"
          label={t('common.share')}
          onPress={() => setIsSharing(true)}
        />
      )}
      <InvoiceButton variant="plain" sale={sale} />
      {isSharing && <ShareSaleSheet sale={sale} onClose={() => setIsSharing(false)} />}
    </>
  );
}

function ShareSaleSheet({ sale, onClose }: { sale: Sale; onClose(): void }) {
  const ticket = useSaleTicket(sale);
  return <ShareTicketSheet ticket={ticket} fileName={sale.receiptNumber} onClose={onClose} />;
}

const styles = StyleSheet.create({
  openCart: { marginLeft: -SPACING.md - 1, marginRight: -SPACING.xs },
  summary: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  texts: { flex: 1 },
});

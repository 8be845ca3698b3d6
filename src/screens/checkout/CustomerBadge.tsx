import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/atoms/Badge';
import { useCart } from '@/hooks/checkout/useCart';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { useDocument } from '@/hooks/useDocuments';
import { useTranslation } from '@/i18n/useTranslation';

/** Names the sale's customer, or offers to choose one. */
export function CustomerBadge() {
  const { t } = useTranslation();
  const { openSheet } = useCheckoutActions();
  const customerId = useCart(({ cart }) => cart.customerId);
  const customer = useDocument('customers', customerId);
  return (
    <View style={styles.badge}>
      <Badge
        isSingleLine
        tone="accent"
        icon={customer ? 'account-check-outline' : 'account-plus-outline'}
        label={customer?.name ?? t('checkout.customer')}
        onPress={() => openSheet({ type: 'customer' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { maxWidth: '36%' } });

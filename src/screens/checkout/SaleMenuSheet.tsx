import { canLayAway, isCartEmpty } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Sheet } from '@/components/organisms/Sheet';
import { useCart } from '@/hooks/checkout/useCart';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { useCanReturnContainers } from '@/hooks/pricing/useContainerReturn';
import { useFeature, usePermission } from '@/hooks/useAccess';
import { useTranslation } from '@/i18n/useTranslation';

import { formatDiscount } from './formatDiscount';

export function SaleMenuSheet() {
  const { t } = useTranslation();
  const { openSheet, closeSheet, clearSale } = useCheckoutActions();
  const canDiscount = usePermission('applyDiscounts');
  const cart = useCart((state) => state.cart);
  const navigation = useNavigation();
  const canReturnContainers = useCanReturnContainers();
  const hasLayaways = useFeature('layaways').isIncluded;

  function openScreen(route: 'ContainerReturn' | 'NewLayaway'): void {
    closeSheet();
    navigation.navigate(route as never);
  }

  return (
    <Sheet title={t('checkout.menu.title')} onClose={closeSheet}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="tag-plus-outline" />}
          title={t('checkout.menu.addUnlisted')}
          onPress={() => openSheet({ type: 'newProduct', barcode: null, name: '' })}
        />
        {canDiscount && cart.lines.length > 0 && (
          <ListRow
            leading={<IconTile icon="sale-outline" tone="success" />}
            title={t('checkout.discount.sale')}
            detail={formatDiscount(t, cart.discount)}
            onPress={() => openSheet({ type: 'discount' })}
          />
        )}
        {hasLayaways && canLayAway(cart) && (
          <ListRow
            leading={<IconTile icon="tag-heart-outline" />}
            title={t('layaways.new.action')}
            subtitle={t('layaways.new.actionHint')}
            onPress={() => openScreen('NewLayaway')}
          />
        )}
        {canReturnContainers && (
          <ListRow
            leading={<IconTile icon="bottle-soda-classic-outline" tone="info" />}
            title={t('pricing.containers.title')}
            onPress={() => openScreen('ContainerReturn')}
          />
        )}
        {!isCartEmpty(cart) && (
          <ListRow
            leading={<IconTile icon="trash-can-outline" tone="danger" />}
            title={t('checkout.menu.clear')}
            onPress={clearSale}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}

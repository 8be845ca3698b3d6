import type { StoreDocument } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Text } from '@/components/atoms/Text';
import { ListRow } from '@/components/molecules/ListRow';
import { useStockQuantity } from '@/hooks/inventory/useStockQuantity';
import { useFeature, usePermission } from '@/hooks/useAccess';
import { useTranslation } from '@/i18n/useTranslation';

import { ProductCountSheet } from '../../shared/ProductCountSheet';
import { StockLabel } from '../../shared/StockLabel';

/** A saved product's stock. It opens the product's inventory, or on a plan without one, a keypad that corrects it. */
export function CurrentStockRow({ product }: { product: StoreDocument<'products'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canCorrect = usePermission('manageInventory');
  const hasInventory = useFeature('inventory').isIncluded;
  const isKnown = useStockQuantity(product.id) !== undefined;
  const [isCounting, setIsCounting] = useState(false);

  function openCorrection(): void {
    if (hasInventory) navigation.navigate('ProductStock', { productId: product.id });
    else setIsCounting(true);
  }

  return (
    <>
      <ListRow
        title={t('catalog.editor.currentStock')}
        trailing={
          isKnown ? (
            <StockLabel product={product} />
          ) : (
            <Text variant="caption" color="secondary">
              {t('inventory.levels.unknown')}
            </Text>
          )
        }
        hasChevron={canCorrect}
        onPress={canCorrect ? openCorrection : undefined}
      />
      {isCounting && <ProductCountSheet product={product} onClose={() => setIsCounting(false)} />}
    </>
  );
}

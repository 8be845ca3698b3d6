import type { PromotionTarget, StoreDocument } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { Badge } from '@/components/atoms/Badge';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { useFeaturedPromotion } from '@/hooks/pricing/usePromotionLabel';
import { usePermission } from '@/hooks/useAccess';
import { useTranslation } from '@/i18n/useTranslation';

/** For the owner: opens the product's promotion of today, or starts one for it or for its model. */
export function ProductPromotionRow({ product }: { product: StoreDocument<'products'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const featured = useFeaturedPromotion(product);
  if (!usePermission('manageStore')) return null;

  const target: PromotionTarget = product.variant
    ? { type: 'model', groupId: product.variant.groupId }
    : { type: 'product', productId: product.id };
  return (
    <RowGroup>
      <ListRow
        hasChevron
        title={t(featured ? 'pricing.list.add' : 'pricing.editor.start')}
        leading={<IconTile icon="sale-outline" tone="success" size={36} />}
        trailing={featured && <Badge tone="success" label={featured.label} />}
        onPress={() =>
          navigation.navigate(
            'PromotionEditor',
            featured ? { promotionId: featured.id } : { target },
          )
        }
      />
    </RowGroup>
  );
}

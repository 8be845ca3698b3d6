import { groupBy, type StoreDocument } from '@marchante/domain';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/atoms/Card';
import { Column, Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Touchable } from '@/components/atoms/Touchable';
import { Section } from '@/components/molecules/Section';
import { Sheet } from '@/components/organisms/Sheet';
import { useVariantLookup } from '@/hooks/catalog/useVariantLookup';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING } from '@/theme/tokens';

import { formatProductPrice } from './formatUnitPrice';
import { StockLabel } from '../shared/StockLabel';

interface VariantSheetProps {
  groupId: string;
  name: string;
  variantIds: string[];
}

/** A model's sizes by colour, each with its stock. */
export function VariantSheet({ groupId, name, variantIds }: VariantSheetProps) {
  const { t } = useTranslation();
  const { closeSheet } = useCheckoutActions();
  const variants = useVariantLookup()(groupId).filter(({ id }) => variantIds.includes(id));
  const prices = new Set(variants.map((product) => formatProductPrice(t, product)));
  const sharedPrice = prices.size === 1 ? [...prices][0] : undefined;
  // A model without sizes shows its colours as the tiles of one group.
  const groups = groupBy(variants, ({ variant }) => (variant?.size ? variant.color : ''));

  return (
    <Sheet title={name} subtitle={sharedPrice} onClose={closeSheet}>
      {[...groups].map(([color, products]) => (
        <Column key={color} gap="sm">
          {color ? <Section title={color} /> : null}
          <Row wrap gap="none" align="stretch" style={styles.grid}>
            {products.map((product) => (
              <VariantTile key={product.id} product={product} showsPrice={!sharedPrice} />
            ))}
          </Row>
        </Column>
      ))}
    </Sheet>
  );
}

interface VariantTileProps {
  product: StoreDocument<'products'>;
  showsPrice: boolean;
}

function VariantTile({ product, showsPrice }: VariantTileProps) {
  const { t } = useTranslation();
  const { addProduct } = useCheckoutActions();
  return (
    <Touchable
      aria-label={t('checkout.addProduct', { name: product.name })}
      onPress={() => addProduct(product)}
      style={styles.cell}
    >
      <Card style={styles.tile}>
        <Text variant="button" align="center">
          {product.variant?.size || product.variant?.color}
        </Text>
        {showsPrice && <Text variant="captionStrong">{formatProductPrice(t, product)}</Text>}
        <StockLabel product={product} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -SPACING.xs },
  cell: { width: '33.33%', padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACING.xs,
  },
});

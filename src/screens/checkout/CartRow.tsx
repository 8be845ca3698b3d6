import {
  calculateDeposit,
  countBroughtContainers,
  formatMoney,
  setBroughtContainers,
  type CartEntry,
} from '@marchante/domain';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Touchable } from '@/components/atoms/Touchable';
import { Stepper } from '@/components/molecules/Stepper';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { useLinePrice } from '@/hooks/checkout/useLinePrice';
import { formatPromotionLabel } from '@/hooks/pricing/promotionLabel';
import { useDocument } from '@/hooks/useDocuments';
import { useTranslation } from '@/i18n/useTranslation';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';

import { formatLinePrice } from './formatUnitPrice';
import { LineQuantityControl } from './LineQuantityControl';
import { StockWarning } from './StockWarning';
import { ProductPicture } from '../shared/ProductPicture';

const PICTURE_SIZE = 36;

interface RowProps {
  line: CartEntry;
  hasPicture: boolean;
}

export const CartRow = memo(function CartRow({ line }: { line: CartEntry }) {
  const hasPicture = !useIsNarrowScreen();
  return (
    <>
      <ProductRow line={line} hasPicture={hasPicture} />
      {line.deposit && <ContainerRow line={line} hasPicture={hasPicture} />}
    </>
  );
});

function ProductRow({ line, hasPicture }: RowProps) {
  const { t } = useTranslation();
  const { openSheet } = useCheckoutActions();
  const product = useDocument('products', line.productId);
  const { subtotalCents, totalCents, promotionRule } = useLinePrice(line.id);
  return (
    <Row wrap style={styles.row}>
      <Touchable
        aria-label={t('checkout.line.edit', { name: line.name })}
        onPress={() => openSheet({ type: 'line', line })}
        style={[styles.description, hasPicture && styles.descriptionWithPicture]}
      >
        {hasPicture && <ProductPicture product={product} size={PICTURE_SIZE} />}
        <Column fill gap="none">
          <Text variant="bodyStrong" numberOfLines={3}>
            {line.name}
          </Text>
          {/* A promotion's label replaces the price of a piece, but not the name of a box. */}
          {(!promotionRule || line.presentationKind !== 'piece') && (
            <Text variant="caption" color="secondary">
              {formatLinePrice(t, line)}
            </Text>
          )}
          {promotionRule && (
            <Text variant="captionStrong" color="success">
              {formatPromotionLabel(t, promotionRule, line.presentationKind)}
            </Text>
          )}
          <StockWarning line={line} />
        </Column>
      </Touchable>
      <Row style={styles.amounts}>
        {!line.principalCents && <LineQuantityControl line={line} />}
        <Column gap="none" align="flex-end" style={styles.total}>
          {totalCents < subtotalCents && (
            <Text variant="caption" color="secondary" style={styles.formerAmount}>
              {formatMoney(subtotalCents)}
            </Text>
          )}
          <Text variant="bodyStrong" color={line.discount ? 'success' : 'default'}>
            {formatMoney(totalCents)}
          </Text>
        </Column>
      </Row>
    </Row>
  );
}

/** The empty containers that the customer brings, and the deposit for the others. */
function ContainerRow({ line, hasPicture }: RowProps) {
  const { t } = useTranslation();
  const { openSheet, saveLine } = useCheckoutActions();
  const broughtCount = countBroughtContainers(line);
  const depositCents = calculateDeposit(line);
  return (
    <Row wrap style={[styles.row, styles.containerRow]}>
      <Text variant="caption" color="secondary" style={hasPicture && styles.indentedLabel}>
        {t('pricing.containers.brought')}
      </Text>
      <Row style={styles.amounts}>
        <Stepper
          label={t('pricing.containers.broughtOf', { name: line.name })}
          value={String(broughtCount)}
          onStep={(step) => saveLine(setBroughtContainers(line, broughtCount + step))}
          onPressValue={() => openSheet({ type: 'broughtContainers', line })}
        />
        <Text
          variant="bodyStrong"
          color={depositCents > 0 ? 'default' : 'secondary'}
          align="right"
          style={styles.total}
        >
          {formatMoney(depositCents)}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, padding: 10 },
  // A long total or large text moves the amounts under the name, instead of breaking its words.
  description: {
    flexGrow: 1,
    flexBasis: 120,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  descriptionWithPicture: { flexBasis: 140 },
  containerRow: { paddingTop: 0 },
  indentedLabel: { paddingLeft: PICTURE_SIZE + SPACING.sm },
  amounts: { gap: 6, marginLeft: 'auto' },
  total: { minWidth: 62 },
  formerAmount: { textDecorationLine: 'line-through' },
});

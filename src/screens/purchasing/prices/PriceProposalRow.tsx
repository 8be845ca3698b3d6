import {
  calculateLineTotal,
  calculateMargin,
  calculateUnitLoss,
  formatMoney,
  formatShortMoney,
  getDefaultPresentation,
  type Cents,
} from '@marchante/domain';
import { StyleSheet } from 'react-native';

import { SelectionMark } from '@/components/atoms/SelectionMark';
import { Column, Row } from '@/components/atoms/Stack';
import { Text, type ContentColor } from '@/components/atoms/Text';
import { Touchable } from '@/components/atoms/Touchable';
import type { PriceReviewRow } from '@/hooks/purchasing/usePriceReview';
import { useTranslation } from '@/i18n/useTranslation';
import { usePalette } from '@/theme/themes';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';
import { useIsNarrowScreen } from '@/theme/useIsNarrowScreen';

import { BelowCostWarning } from '../../shared/BelowCostWarning';
import { ProductPicture } from '../../shared/ProductPicture';

interface PriceProposalRowProps {
  row: PriceReviewRow;
  onToggle(): void;
  onEditPrice(): void;
}

export function PriceProposalRow({ row, onToggle, onEditPrice }: PriceProposalRowProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const hasPicture = !useIsNarrowScreen();
  const { product, presentation, priceCents, costCents, isSelected } = row;
  const isDefault = presentation.id === getDefaultPresentation(product).id;
  const name = isDefault ? product.name : `${product.name} · ${presentation.label}`;
  const isChanged = isSelected && priceCents !== presentation.priceCents;

  return (
    <Column gap="xs" style={styles.row}>
      <Row>
        <Touchable
          role="checkbox"
          aria-label={name}
          aria-checked={isSelected}
          onPress={onToggle}
          style={styles.product}
        >
          <SelectionMark type="checkbox" isSelected={isSelected} />
          {hasPicture && <ProductPicture product={product} />}
          <Column gap="none" fill>
            <Text variant="bodyStrong" numberOfLines={3}>
              {name}
            </Text>
            {costCents !== undefined && <CostLines row={row} costCents={costCents} />}
          </Column>
        </Touchable>
        <Touchable
          aria-label={t('prices.review.editPrice', { name, price: formatMoney(priceCents) })}
          onPress={onEditPrice}
          style={styles.prices}
        >
          <Text variant="caption" color="secondary" style={isChanged && styles.replacedPrice}>
            {formatMoney(presentation.priceCents)}
          </Text>
          <Row style={[styles.newPrice, { backgroundColor: palette.muted }]}>
            <Text variant="bodyStrong" color={isSelected ? 'default' : 'secondary'}>
              {formatMoney(priceCents)}
            </Text>
          </Row>
        </Touchable>
      </Row>
      {isChanged && (
        <BelowCostWarning
          costCents={costCents}
          priceCents={priceCents}
          factorMilli={presentation.factorMilli}
        />
      )}
    </Column>
  );
}

/** The cost of one sale unit, and what today's price makes of it. */
function CostLines({ row, costCents }: { row: PriceReviewRow; costCents: Cents }) {
  const { t } = useTranslation();
  const { presentation, rise } = row;
  const { priceCents, factorMilli } = presentation;
  const formatCost = (unitPriceCents: Cents) =>
    formatShortMoney(calculateLineTotal({ unitPriceCents, quantityMilli: factorMilli }));
  const getMargin = (price: Cents, cost: Cents) =>
    calculateMargin({ priceCents: price, factorMilli, costCents: cost }).percent;

  function describeMargin(): { text: string; color: ContentColor } | undefined {
    const lossCents = calculateUnitLoss(presentation, costCents);
    if (lossCents > 0)
      return { color: 'danger', text: t('prices.review.loss', { amount: formatMoney(lossCents) }) };
    if (priceCents === 0 || row.priceCents === 0) return undefined;
    const [from, to] = rise
      ? [getMargin(priceCents, rise.fromCents), getMargin(priceCents, rise.toCents)]
      : [getMargin(priceCents, costCents), getMargin(row.priceCents, costCents)];
    if (from === to || to < 0) return undefined;
    return {
      color: to < from ? 'warning' : 'success',
      text: t('prices.review.marginChange', { from, to }),
    };
  }

  const margin = describeMargin();
  return (
    <>
      <Text variant="caption" color="secondary">
        {rise
          ? t('prices.costChange', {
              from: formatCost(rise.fromCents),
              to: formatCost(rise.toCents),
            })
          : t('prices.cost', { cost: formatCost(costCents) })}
      </Text>
      {margin && (
        <Text variant="captionStrong" color={margin.color}>
          {margin.text}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  product: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  prices: { alignItems: 'flex-end' },
  replacedPrice: { textDecorationLine: 'line-through' },
  newPrice: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.key,
  },
});

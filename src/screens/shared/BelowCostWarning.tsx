import { calculateUnitLoss, formatMoney, type Cents, type Milli } from '@marchante/domain';

import { Badge } from '@/components/atoms/Badge';
import { Row } from '@/components/atoms/Stack';
import { Notice } from '@/components/molecules/Notice';
import { useTranslation } from '@/i18n/useTranslation';

interface BelowCostWarningProps {
  /** Per base unit, usually from `usePricingCost`. */
  costCents: Cents | undefined;
  /** The price of one sale unit. Undefined while none is typed. */
  priceCents: Cents | undefined;
  factorMilli: Milli;
  isCentered?: boolean;
}

/** Renders beside every price that is being set, and shows only when that price is below cost. */
export function BelowCostWarning({
  costCents,
  priceCents,
  factorMilli,
  isCentered,
}: BelowCostWarningProps) {
  const { t } = useTranslation();
  if (costCents === undefined || priceCents === undefined) return null;
  const lossCents = calculateUnitLoss({ priceCents, factorMilli }, costCents);
  if (lossCents === 0) return null;
  return (
    <Row aria-live="polite" justify={isCentered ? 'center' : undefined}>
      <Badge
        tone="danger"
        icon="trending-down"
        label={t('prices.belowCost.loss', { amount: formatMoney(lossCents) })}
      />
    </Row>
  );
}

/** The same warning for a change of many prices. Count the products with `isBelowCost`. */
export function BelowCostCountWarning({ productCount }: { productCount: number }) {
  const { t } = useTranslation();
  if (productCount === 0) return null;
  return (
    <Notice
      tone="danger"
      icon="trending-down"
      message={t('prices.belowCost.count', { count: productCount })}
    />
  );
}

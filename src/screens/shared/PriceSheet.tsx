import {
  calculateMargin,
  calculateLineTotal,
  calculateUnitLoss,
  formatMoney,
  type Cents,
  type Presentation,
  type StoreDocument,
} from '@marchante/domain';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { AmountSheet } from '@/components/organisms/KeypadSheet';
import { usePricingCost } from '@/hooks/catalog/usePricingCost';
import { useTranslation } from '@/i18n/useTranslation';

import { BelowCostWarning } from './BelowCostWarning';

interface PriceSheetProps {
  product: StoreDocument<'products'>;
  presentation: Presentation;
  confirmLabel: string;
  isLoading?: boolean;
  onConfirm(priceCents: Cents): void;
  onClose(): void;
}

/** Asks for a presentation's new price, and shows what it earns or loses to a member who may see costs. */
export function PriceSheet({ product, presentation, ...sheetProps }: PriceSheetProps) {
  const { t } = useTranslation();
  const costCents = usePricingCost(product.id);
  const { label, factorMilli } = presentation;

  function renderOutcome(priceCents: Cents | undefined) {
    if (costCents === undefined) return null;
    const cost = formatMoney(
      calculateLineTotal({ unitPriceCents: costCents, quantityMilli: factorMilli }),
    );
    const price = priceCents ? { priceCents, factorMilli, costCents } : undefined;
    return (
      <Column justify="center" style={styles.outcome}>
        {price && calculateUnitLoss(price, costCents) > 0 ? (
          <BelowCostWarning isCentered {...price} />
        ) : (
          <Text variant="captionStrong" color="secondary" align="center">
            {price
              ? t('prices.costAndMargin', { cost, percent: calculateMargin(price).percent })
              : t('prices.cost', { cost })}
          </Text>
        )}
      </Column>
    );
  }

  return (
    <AmountSheet
      {...sheetProps}
      title={product.name}
      subtitle={t('catalog.prices.current', { price: formatMoney(presentation.priceCents), label })}
    >
      {renderOutcome}
    </AmountSheet>
  );
}

// One height for the text and the warning keeps the keypad's position fixed.
const styles = StyleSheet.create({ outcome: { minHeight: 28 } });

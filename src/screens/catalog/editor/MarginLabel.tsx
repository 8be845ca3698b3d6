import {
  calculateMargin,
  formatMoney,
  parseMoney,
  parseQuantity,
  type Cents,
} from '@marchante/domain';
import { useWatch } from 'react-hook-form';

import { Badge } from '@/components/atoms/Badge';
import { Column, Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { usePricingCost } from '@/hooks/catalog/usePricingCost';
import { useTranslation } from '@/i18n/useTranslation';

import type { EditorProps } from './fields';
import { BelowCostWarning } from '../../shared/BelowCostWarning';

interface MarginLabelProps extends EditorProps {
  /** Of the presentation. */
  index: number;
  /** A variant's own price and cost, which replace the model's where they are typed. */
  variant?: { productId: string | null; price: string | null; cost: string | null };
}

/** The typed cost, or while that is still the saved average, the last purchase's when it is higher. */
function useCoveredCost(
  editor: EditorProps['editor'],
  productId: string | undefined,
  typedCents: Cents | undefined,
) {
  const { edited, variants } = editor.context;
  const saved = [edited, ...variants].find((each) => each?.product.id === productId);
  const pricingCents = usePricingCost(productId);
  return typedCents === saved?.costCents ? pricingCents : typedCents;
}

/** What one presentation earns or loses, once its price and the product's cost are typed. */
export function MarginLabel({ editor, index, variant }: MarginLabelProps) {
  const { t } = useTranslation();
  const [price, factor, cost] = useWatch({
    control: editor.form.control,
    name: [`presentations.${index}.price`, `presentations.${index}.factor`, 'cost'],
  });
  const priceCents = parseMoney(variant?.price || (price ?? ''));
  const factorMilli = parseQuantity(factor ?? '');
  const typedCents = parseMoney(variant?.cost || (cost ?? ''));
  const productId = variant ? (variant.productId ?? undefined) : editor.context.edited?.product.id;
  const costCents = useCoveredCost(editor, productId, typedCents);
  if (!priceCents || priceCents < 0 || !factorMilli || !costCents) return null;

  const { profitCents, percent } = calculateMargin({ priceCents, factorMilli, costCents });
  return (
    <Column gap="xs">
      <BelowCostWarning costCents={costCents} priceCents={priceCents} factorMilli={factorMilli} />
      {profitCents >= 0 && (
        <Row>
          <Badge
            tone="success"
            icon="trending-up"
            label={t('catalog.editor.margin', { amount: formatMoney(profitCents), percent })}
          />
        </Row>
      )}
      {costCents !== typedCents && index === 0 && (
        <Text variant="caption" color="secondary">
          {t('prices.lastPurchaseHint', { cost: formatMoney(costCents) })}
        </Text>
      )}
    </Column>
  );
}

import {
  calculateMargin,
  calculateUnitLoss,
  formatMoney,
  getDefaultPresentation,
  ONE_UNIT,
  parseMoney,
  scalePrice,
  ZERO_CENTS,
  type Cents,
  type StoreDocument,
} from '@marchante/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Keypad } from '@/components/molecules/Keypad';
import { MainFigure } from '@/components/molecules/MainFigure';
import { Sheet } from '@/components/organisms/Sheet';
import { useProductActions } from '@/hooks/catalog/useProductActions';
import { useAction } from '@/hooks/useAction';
import { useTranslation } from '@/i18n/useTranslation';

import { BelowCostWarning } from '../shared/BelowCostWarning';

type Product = StoreDocument<'products'>;

function CostOutcome({ product, costCents }: { product: Product; costCents: Cents | undefined }) {
  const { t } = useTranslation();
  const { priceCents, factorMilli } = getDefaultPresentation(product);
  const price = { priceCents, factorMilli };
  const hasMargin = costCents !== undefined && priceCents > 0;
  if (hasMargin && calculateUnitLoss(price, costCents) > 0)
    return <BelowCostWarning isCentered {...price} costCents={costCents} />;
  const margin = hasMargin && calculateMargin({ ...price, costCents });
  return (
    <Text variant="captionStrong" color="secondary" align="center">
      {margin
        ? t('catalog.editor.margin', { ...margin, amount: formatMoney(margin.profitCents) })
        : t('reports.uncosted.zeroHint')}
    </Text>
  );
}

interface MissingCostSheetProps {
  products: readonly Product[];
  onClose(): void;
}

/** One keypad for a list of costs. Saving or skipping a product shows the next, and the last one closes it. */
export function MissingCostSheet({ products, onClose }: MissingCostSheetProps) {
  const { t } = useTranslation();
  const { setCost } = useProductActions();
  const [index, setIndex] = useState(0);
  const [text, setText] = useState('');
  const isLast = index === products.length - 1;

  function showNextProduct(): void {
    if (isLast) return onClose();
    setIndex(index + 1);
    setText('');
  }

  const saving = useAction(async (product: Product, costCents: Cents) => {
    await setCost(product, costCents);
    showNextProduct();
  });

  const product = products[index];
  if (!product) return null;
  const costCents = parseMoney(text);
  const progress = t('checkout.dailyPrices.progress', {
    number: index + 1,
    total: products.length,
  });
  return (
    <Sheet
      title={product.name}
      subtitle={t('reports.uncosted.question', {
        unit: t(`reports.uncosted.units.${product.baseUnit}`),
        price: formatMoney(scalePrice(getDefaultPresentation(product), ONE_UNIT)),
      })}
      headerRight={products.length > 1 && <Badge label={progress} />}
      onClose={onClose}
    >
      <MainFigure
        value={formatMoney(costCents ?? ZERO_CENTS)}
        color={text ? 'default' : 'secondary'}
      />
      <Column justify="center" style={styles.outcome}>
        <CostOutcome product={product} costCents={costCents} />
      </Column>
      <Keypad value={text} onChange={setText} decimalCount={2} />
      {costCents === undefined ? (
        <Button
          variant="secondary"
          size="large"
          label={t(isLast ? 'common.done' : 'checkout.dailyPrices.skip')}
          onPress={showNextProduct}
        />
      ) : (
        <Button
          label={t('reports.uncosted.save')}
          isLoading={saving.isRunning}
          onPress={() => saving.run(product, costCents)}
        />
      )}
    </Sheet>
  );
}

// One height for the text and the warning keeps the keypad's position fixed.
const styles = StyleSheet.create({ outcome: { minHeight: 28 } });

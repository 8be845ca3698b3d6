import {
  formatMoney,
  getDefaultPresentation,
  parseMoney,
  type Cents,
  type StoreDocument,
} from '@marchante/domain';
import { useState } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { Keypad } from '@/components/molecules/Keypad';
import { MainFigure } from '@/components/molecules/MainFigure';
import { Notice } from '@/components/molecules/Notice';
import { Sheet } from '@/components/organisms/Sheet';
import { usePricingCost } from '@/hooks/catalog/usePricingCost';
import { useProductActions } from '@/hooks/catalog/useProductActions';
import { useAction } from '@/hooks/useAction';
import { useDocument } from '@/hooks/useDocuments';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from '@/i18n/useTranslation';

import { BelowCostWarning } from '../shared/BelowCostWarning';

type Product = StoreDocument<'products'>;

interface PriceChange {
  index: number;
  /** As it was before the change. */
  product: Product;
  message: string;
}

interface DailyPriceSheetProps {
  /** The list as it was when the sheet opened. */
  products: readonly Product[];
  firstIndex: number;
  /** Receives the product as it was before the change. */
  onSaved(product: Product): void;
  onClose(): void;
}

/** One keypad for a list of prices. Saving or skipping a product shows the next, and the last one closes it. */
export function DailyPriceSheet({ products, firstIndex, onSaved, onClose }: DailyPriceSheetProps) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { setPrice, restorePrices } = useProductActions();
  const [index, setIndex] = useState(firstIndex);
  const [text, setText] = useState('');
  const [lastChange, setLastChange] = useState<PriceChange>();
  const product = useDocument('products', products[index]?.id) ?? products[index];
  const costCents = usePricingCost(product?.id);

  function showProduct(nextIndex: number): void {
    if (nextIndex === products.length) return onClose();
    setIndex(nextIndex);
    setText('');
  }

  const undo = useAction(async (change: PriceChange) => {
    await restorePrices(change.product);
    setLastChange(undefined);
    showProduct(change.index);
  });

  const save = useAction(async (savedProduct: Product, priceCents: Cents) => {
    await setPrice(savedProduct, priceCents);
    const price = formatMoney(priceCents);
    const message = t('catalog.prices.saved', { name: savedProduct.name, price });
    const change = { index, product: savedProduct, message };
    onSaved(savedProduct);
    setLastChange(change);
    showProduct(index + 1);
    if (index === products.length - 1)
      showToast({ message, action: { label: t('common.undo'), onPress: () => undo.run(change) } });
  });

  if (!product) return null;
  const { label, factorMilli, priceCents: currentCents } = getDefaultPresentation(product);
  const priceCents = parseMoney(text);
  const nextName = products[index + 1]?.name;
  return (
    <Sheet
      title={product.name}
      subtitle={t('catalog.prices.current', { price: formatMoney(currentCents), label })}
      headerRight={
        <Badge
          label={t('checkout.dailyPrices.progress', { number: index + 1, total: products.length })}
        />
      }
      onClose={onClose}
    >
      {lastChange && (
        <Notice
          tone="success"
          icon="check"
          message={lastChange.message}
          action={{ label: t('common.undo'), onPress: () => undo.run(lastChange) }}
        />
      )}
      <BelowCostWarning
        isCentered
        costCents={costCents}
        priceCents={priceCents}
        factorMilli={factorMilli}
      />
      <MainFigure
        value={formatMoney(priceCents ?? currentCents)}
        color={text ? 'default' : 'secondary'}
      />
      <Keypad value={text} onChange={setText} decimalCount={2} />
      {text ? (
        <Button
          label={t('catalog.prices.save')}
          isLoading={save.isRunning}
          disabled={!priceCents}
          onPress={() => priceCents && save.run(product, priceCents)}
        />
      ) : (
        <Button
          variant="secondary"
          size="large"
          label={nextName ? t('checkout.dailyPrices.skip') : t('common.done')}
          onPress={() => showProduct(index + 1)}
        />
      )}
    </Sheet>
  );
}

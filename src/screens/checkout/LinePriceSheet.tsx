import {
  formatMoney,
  getSaleUnit,
  parseMoney,
  setTypedPrice,
  ZERO_CENTS,
  type CartEntry,
} from '@marchante/domain';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { Keypad } from '@/components/molecules/Keypad';
import { MainFigure } from '@/components/molecules/MainFigure';
import { Sheet } from '@/components/organisms/Sheet';
import { usePricingCost } from '@/hooks/catalog/usePricingCost';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { useTranslation } from '@/i18n/useTranslation';

import { BelowCostWarning } from '../shared/BelowCostWarning';

interface LinePriceSheetProps {
  line: CartEntry;
  onPriced(line: CartEntry): void;
}

/** Asks for the unit price of an open-price line, or for one that replaces the catalog's in this sale. */
export function LinePriceSheet({ line, onPriced }: LinePriceSheetProps) {
  const { t } = useTranslation();
  const { closeSheet } = useCheckoutActions();
  const costCents = usePricingCost(line.productId ?? undefined);
  const [text, setText] = useState('');
  const priceCents = parseMoney(text);
  return (
    <Sheet
      title={line.name}
      subtitle={t(`checkout.line.pricePer.${getSaleUnit(line.presentationKind)}`)}
      onClose={closeSheet}
    >
      <BelowCostWarning
        isCentered
        costCents={costCents}
        priceCents={priceCents}
        factorMilli={line.factorMilli}
      />
      <MainFigure value={formatMoney(priceCents ?? ZERO_CENTS)} />
      <Keypad value={text} onChange={setText} decimalCount={2} />
      <Button
        label={t('common.done')}
        disabled={!priceCents}
        onPress={() => priceCents && onPriced(setTypedPrice(line, priceCents))}
      />
    </Sheet>
  );
}

import {
  formatLineQuantity,
  formatMoney,
  formatQuantity,
  getSaleUnit,
  parseMoney,
  parseQuantity,
  priceLine,
  setLineAmount,
  setLineQuantity,
  UNIT_SYMBOLS,
  ZERO_CENTS,
  type CartEntry,
  type MeasuredUnit,
} from '@marchante/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { Keypad } from '@/components/molecules/Keypad';
import { MainFigure } from '@/components/molecules/MainFigure';
import { PresetKeys } from '@/components/molecules/PresetKeys';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { Sheet } from '@/components/organisms/Sheet';
import { useCart } from '@/hooks/checkout/useCart';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';

import { formatLinePrice } from './formatUnitPrice';

type Mode = 'byQuantity' | 'byAmount';

const QUANTITY_PRESETS = {
  kg: [
    { label: '¼ kg', value: '0.25' },
    { label: '½ kg', value: '0.5' },
    { label: '1 kg', value: '1' },
  ],
  m: ['1', '2', '5', '10'].map((value) => ({ label: `${value} m`, value })),
  l: [
    { label: '¼ L', value: '0.25' },
    { label: '½ L', value: '0.5' },
    { label: '1 L', value: '1' },
  ],
};
const AMOUNT_PRESETS = ['10', '20', '50'].map((value) => ({ label: `$${value}`, value }));

/** Asks for a measured line's quantity, or for the amount that the customer wants to spend. */
export function WeightSheet({ line }: { line: CartEntry }) {
  const { t } = useTranslation();
  const { closeSheet, saveLine } = useCheckoutActions();
  const isInCart = useCart(({ cart }) => cart.lines.some(({ id }) => id === line.id));
  const [mode, setMode] = useState<Mode>('byQuantity');
  const [text, setText] = useState('');

  const unit = getSaleUnit(line.presentationKind) as MeasuredUnit;
  const isByQuantity = mode === 'byQuantity';
  const amountCents = parseMoney(text) ?? ZERO_CENTS;
  const sizedLine = isByQuantity
    ? setLineQuantity(line, parseQuantity(text) ?? 0)
    : setLineAmount(line, amountCents);
  const figureColor = text ? 'default' : 'secondary';

  function changeMode(nextMode: Mode): void {
    setMode(nextMode);
    setText('');
  }

  return (
    <Sheet
      title={line.name}
      subtitle={formatLinePrice(t, line)}
      onClose={closeSheet}
      headerRight={
        line.unitPriceCents > 0 && (
          <SegmentedControl
            choices={[
              { value: 'byQuantity', label: t(`checkout.measure.byQuantity.${unit}`) },
              { value: 'byAmount', label: t('checkout.measure.byAmount') },
            ]}
            value={mode}
            onChange={changeMode}
          />
        )
      }
    >
      {isByQuantity ? (
        <MainFigure
          value={text || formatQuantity(0, unit)}
          unit={UNIT_SYMBOLS[unit]}
          color={figureColor}
        />
      ) : (
        <MainFigure
          value={formatMoney(amountCents)}
          unit={sizedLine && `≈ ${formatLineQuantity(sizedLine)}`}
          color={figureColor}
        />
      )}
      <PresetKeys
        choices={isByQuantity ? QUANTITY_PRESETS[unit] : AMOUNT_PRESETS}
        onSelect={setText}
      />
      <Keypad value={text} onChange={setText} decimalCount={isByQuantity ? 3 : 2} />
      <Button
        label={t(isInCart ? 'common.save' : 'common.add')}
        detail={formatMoney(sizedLine ? priceLine(sizedLine).totalCents : 0)}
        disabled={!sizedLine}
        onPress={() => sizedLine && saveLine(sizedLine)}
      />
    </Sheet>
  );
}

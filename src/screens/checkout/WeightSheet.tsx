import {
  formatLineQuantity,
  formatMoney,
  formatQuantity,
  getQuantityReadings,
  getSaleUnit,
  parseMoney,
  priceLine,
  setLineAmount,
  setLineQuantity,
  toCents,
  UNIT_SYMBOLS,
  ZERO_CENTS,
  type CartEntry,
  type MeasuredUnit,
} from '@marchante/domain';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { Row } from '@/components/atoms/Stack';
import { Keypad } from '@/components/molecules/Keypad';
import { MainFigure } from '@/components/molecules/MainFigure';
import { PresetKeys } from '@/components/molecules/PresetKeys';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { Sheet } from '@/components/organisms/Sheet';
import { useCart } from '@/hooks/checkout/useCart';
import { useCheckoutActions } from '@/hooks/checkout/useCheckout';
import { useTranslation } from '@/i18n/useTranslation';

import { formatLinePrice } from './formatUnitPrice';

type Mode = 'byQuantity' | 'byAmount';

/** The values are thousandths of the unit. */
const QUANTITY_PRESETS = {
  kg: [
    { label: '¼ kg', value: 250 },
    { label: '½ kg', value: 500 },
    { label: '1 kg', value: 1000 },
  ],
  m: [1, 2, 5, 10].map((meters) => ({ label: `${meters} m`, value: meters * 1000 })),
  l: [
    { label: '¼ L', value: 250 },
    { label: '½ L', value: 500 },
    { label: '1 L', value: 1000 },
  ],
};
/** The values are centavos. */
const AMOUNT_PRESETS = [10, 20, 50].map((pesos) => ({ label: `$${pesos}`, value: pesos * 100 }));

/** Asks for a measured line's quantity, or for the amount that the customer wants to spend. A preset saves at once. */
export function WeightSheet({ line }: { line: CartEntry }) {
  const { t } = useTranslation();
  const { closeSheet, saveLine } = useCheckoutActions();
  const isInCart = useCart(({ cart }) => cart.lines.some(({ id }) => id === line.id));
  const [mode, setMode] = useState<Mode>('byQuantity');
  const [text, setText] = useState('');
  const [chosenSymbol, setChosenSymbol] = useState<string>();

  const unit = getSaleUnit(line.presentationKind) as MeasuredUnit;
  const isByQuantity = mode === 'byQuantity';
  const amountCents = parseMoney(text) ?? ZERO_CENTS;
  const readings = isByQuantity ? getQuantityReadings(text, unit) : [];
  const reading = readings.find(({ symbol }) => symbol === chosenSymbol) ?? readings[0];
  const sizedLine = isByQuantity
    ? setLineQuantity(line, reading?.quantityMilli ?? 0)
    : setLineAmount(line, amountCents);
  const figureColor = text ? 'default' : 'secondary';

  function changeMode(nextMode: Mode): void {
    setMode(nextMode);
    setText('');
  }

  function changeText(nextText: string): void {
    setText(nextText);
    setChosenSymbol(undefined);
  }

  function savePreset(value: number): void {
    const presetLine = isByQuantity
      ? setLineQuantity(line, value)
      : setLineAmount(line, toCents(value));
    if (presetLine) saveLine(presetLine);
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
          unit={reading?.symbol ?? UNIT_SYMBOLS[unit]}
          color={figureColor}
        />
      ) : (
        <MainFigure
          value={formatMoney(amountCents)}
          unit={sizedLine && `≈ ${formatLineQuantity(sizedLine)}`}
          color={figureColor}
        />
      )}
      {reading && readings.length > 1 ? (
        <Row align="stretch">
          {readings.map(({ symbol }) => (
            <Button
              key={symbol}
              fill
              size="regular"
              variant={symbol === reading.symbol ? 'inverse' : 'secondary'}
              label={`${text} ${symbol}`}
              onPress={() => setChosenSymbol(symbol)}
            />
          ))}
        </Row>
      ) : (
        <PresetKeys
          choices={isByQuantity ? QUANTITY_PRESETS[unit] : AMOUNT_PRESETS}
          onSelect={savePreset}
        />
      )}
      <Keypad value={text} onChange={changeText} decimalCount={isByQuantity ? 3 : 2} />
      <Button
        label={t(isInCart ? 'common.save' : 'common.add')}
        detail={formatMoney(sizedLine ? priceLine(sizedLine).totalCents : 0)}
        disabled={!sizedLine}
        onPress={() => sizedLine && saveLine(sizedLine)}
      />
    </Sheet>
  );
}

import {
  formatLineQuantity,
  formatMoney,
  parseMoney,
  parseQuantity,
  priceLine,
  setLineAmount,
  setLineQuantity,
  ZERO_CENTS,
  type CartEntry,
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

type Mode = 'byWeight' | 'byAmount';

const MODES: Mode[] = ['byWeight', 'byAmount'];
const PRESETS = {
  byWeight: [
    { label: '¼ kg', value: '0.25' },
    { label: '½ kg', value: '0.5' },
    { label: '1 kg', value: '1' },
  ],
  byAmount: ['10', '20', '50'].map((value) => ({ label: `$${value}`, value })),
};

/** Asks for a weighed line's kilograms, or for the amount that the customer wants to spend. */
export function WeightSheet({ line }: { line: CartEntry }) {
  const { t } = useTranslation();
  const { closeSheet, saveLine } = useCheckoutActions();
  const isInCart = useCart(({ cart }) => cart.lines.some(({ id }) => id === line.id));
  const [mode, setMode] = useState<Mode>('byWeight');
  const [text, setText] = useState('');

  const isByWeight = mode === 'byWeight';
  const amountCents = parseMoney(text) ?? ZERO_CENTS;
  const sizedLine = isByWeight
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
            choices={MODES.map((value) => ({ value, label: t(`checkout.weight.${value}`) }))}
            value={mode}
            onChange={changeMode}
          />
        )
      }
    >
      {isByWeight ? (
        <MainFigure value={text || '0.000'} unit="kg" color={figureColor} />
      ) : (
        <MainFigure
          value={formatMoney(amountCents)}
          unit={sizedLine && `≈ ${formatLineQuantity(sizedLine)}`}
          color={figureColor}
        />
      )}
      <PresetKeys choices={PRESETS[mode]} onSelect={setText} />
      <Keypad value={text} onChange={setText} decimalCount={isByWeight ? 3 : 2} />
      <Button
        label={t(isInCart ? 'common.save' : 'common.add')}
        detail={formatMoney(sizedLine ? priceLine(sizedLine).totalCents : 0)}
        disabled={!sizedLine}
        onPress={() => sizedLine && saveLine(sizedLine)}
      />
    </Sheet>
  );
}

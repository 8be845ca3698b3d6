import {
  formatMoney,
  getUnitSymbol,
  isMeasuredUnit,
  parseMoney,
  parseQuantity,
  ZERO_CENTS,
  ZERO_MILLI,
  type BaseUnit,
  type Cents,
  type Milli,
} from '@marchante/domain';
import { useState, type ReactNode } from 'react';

import { Sheet } from './Sheet';
import { Button } from '../atoms/Button';
import { Keypad } from '../molecules/Keypad';
import { MainFigure } from '../molecules/MainFigure';

interface KeypadSheetProps<Value> {
  title: string;
  subtitle?: string;
  confirmLabel: string;
  allowsZero?: boolean;
  isLoading?: boolean;
  onConfirm(value: Value): void;
  onClose(): void;
  /** Shown between the figure and the keypad. A function receives the typed value, or undefined while there is none. */
  children?: ReactNode | ((value: Value | undefined) => ReactNode);
}

/** Asks for an amount of money. */
export function AmountSheet({
  confirmLabel,
  allowsZero,
  isLoading,
  onConfirm,
  children,
  ...sheetProps
}: KeypadSheetProps<Cents>) {
  const [text, setText] = useState('');
  const cents = parseMoney(text) ?? ZERO_CENTS;
  return (
    <Sheet {...sheetProps}>
      <MainFigure value={formatMoney(cents)} />
      {typeof children === 'function' ? children(parseMoney(text)) : children}
      <Keypad value={text} onChange={setText} decimalCount={2} />
      <Button
        label={confirmLabel}
        isLoading={isLoading}
        disabled={cents === 0 && !allowsZero}
        onPress={() => onConfirm(cents)}
      />
    </Sheet>
  );
}

/** Asks for a measured unit, to three decimals, or for whole pieces. */
export function QuantitySheet({
  unit,
  confirmLabel,
  allowsZero,
  isLoading,
  onConfirm,
  children,
  ...sheetProps
}: KeypadSheetProps<Milli> & { unit: BaseUnit }) {
  const [text, setText] = useState('');
  const milli = parseQuantity(text) ?? ZERO_MILLI;
  const isComplete = milli > 0 || (allowsZero && text !== '');
  return (
    <Sheet {...sheetProps}>
      <MainFigure
        value={text || '0'}
        unit={getUnitSymbol(unit)}
        color={text ? 'default' : 'secondary'}
      />
      {typeof children === 'function' ? children(parseQuantity(text)) : children}
      <Keypad value={text} onChange={setText} decimalCount={isMeasuredUnit(unit) ? 3 : 0} />
      <Button
        label={confirmLabel}
        isLoading={isLoading}
        disabled={!isComplete}
        onPress={() => onConfirm(milli)}
      />
    </Sheet>
  );
}

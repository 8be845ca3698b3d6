import { formatMoney, parseMoney, ZERO_CENTS, type Cents } from '@marchante/domain';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import type { Choice } from '@/components/molecules/choice';
import { Keypad } from '@/components/molecules/Keypad';
import { PresetKeys } from '@/components/molecules/PresetKeys';
import { Sheet } from '@/components/organisms/Sheet';
import { useTranslation } from '@/i18n/useTranslation';

import { AmountOutcome } from '../shared/AmountOutcome';

interface PartialAmountSheetProps {
  title: string;
  maxCents: Cents;
  presets?: Choice<Cents>[];
  confirmLabel: string;
  /** Says what becomes of `maxCents` less the typed amount. */
  describeRest(amount: string): string;
  onConfirm(amountCents: Cents): void;
  onClose(): void;
}

/** Asks for a part of `maxCents`. */
export function PartialAmountSheet({
  title,
  maxCents,
  presets = [],
  confirmLabel,
  describeRest,
  onConfirm,
  onClose,
}: PartialAmountSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const amountCents = parseMoney(text) ?? ZERO_CENTS;
  const isTooLarge = amountCents > maxCents;
  const outcome = isTooLarge
    ? t('layaways.amountTooLarge', { amount: formatMoney(maxCents) })
    : describeRest(formatMoney(maxCents - amountCents));
  return (
    <Sheet title={title} onClose={onClose}>
      <AmountOutcome amountCents={amountCents} outcome={outcome} isRefused={isTooLarge} />
      {presets.length > 0 && <PresetKeys choices={presets} onSelect={onConfirm} />}
      <Keypad value={text} onChange={setText} decimalCount={2} />
      <Button
        label={confirmLabel}
        disabled={amountCents === 0 || isTooLarge}
        onPress={() => onConfirm(amountCents)}
      />
    </Sheet>
  );
}

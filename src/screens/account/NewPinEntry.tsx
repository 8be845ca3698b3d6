import { useState } from 'react';

import { IconTile } from '@/components/atoms/IconTile';
import { useSession } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useTranslation } from '@/i18n/useTranslation';

import { PinEntry } from './PinEntry';

/** Asks for a new PIN twice, and saves it for the active member. */
export function NewPinEntry({ hint, onSaved }: { hint: string; onSaved?(): Promise<void> | void }) {
  const { t } = useTranslation();
  const savePin = useSession((state) => state.savePin);
  const [firstPin, setFirstPin] = useState<string>();
  const [hasMismatch, setHasMismatch] = useState(false);
  const save = useAction(async (pin: string) => {
    await savePin(pin);
    await onSaved?.();
  });

  function handleComplete(pin: string): void {
    if (pin === firstPin) return void save.run(pin);
    setHasMismatch(firstPin !== undefined);
    setFirstPin(firstPin === undefined ? pin : undefined);
  }

  return (
    <PinEntry
      figure={<IconTile icon="lock-outline" size={56} isRound />}
      title={t(firstPin ? 'account.pin.repeat' : 'account.pin.choose')}
      hint={hint}
      error={hasMismatch ? t('account.pin.mismatch') : undefined}
      onComplete={handleComplete}
    />
  );
}

import { AppError } from '@marchante/domain';
import { useEffect, useState } from 'react';

import { useTranslation } from '@/i18n/useTranslation';

import { useServices, useSession } from '../appContext';
import { useAction } from '../useAction';

const formatCountdown = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** Verifies a member's PIN, and counts down the delay that follows repeated failures. */
export function usePinCheck(memberId: string, onVerified: () => Promise<void> | void) {
  const { t } = useTranslation();
  const { device } = useServices();
  const verifyPin = useSession((state) => state.verifyPin);
  const [delaySeconds, setDelaySeconds] = useState(0);

  useEffect(() => {
    if (delaySeconds === 0) return undefined;
    const timer = setTimeout(() => setDelaySeconds(delaySeconds - 1), 1000);
    return () => clearTimeout(timer);
  }, [delaySeconds]);

  const { run, errorMessage } = useAction(async (pin: string) => {
    try {
      await verifyPin(memberId, pin);
    } catch (error) {
      device.vibrate('error');
      if (!(error instanceof AppError && error.code === 'pin_delayed')) throw error;
      return setDelaySeconds(Number(error.parameters.seconds));
    }
    await onVerified();
  }, 'inline');

  const isDelayed = delaySeconds > 0;
  return {
    onComplete: run,
    disabled: isDelayed,
    error: isDelayed
      ? t('account.pin.delay', { time: formatCountdown(delaySeconds) })
      : errorMessage,
  };
}

import { getErrorCode } from '@marchante/domain';
import { useEffect, useRef, useState } from 'react';

import { getErrorMessage } from '@/i18n/errorMessages';
import { useTranslation } from '@/i18n/useTranslation';

import { useFeedback } from './useFeedback';

/**
 * Runs what a button does. A second call is ignored while the first runs, and a failure becomes
 * `errorMessage`. That shows as a toast, unless the screen shows it `inline` itself and is still mounted.
 */
export function useAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
  errorDisplay: 'toast' | 'inline' = 'toast',
) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  // State alone would let a double tap through before the next render.
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  // The error is kept untranslated, so that its message follows a change of language.
  const [failure, setFailure] = useState<{ error: unknown }>();
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function run(...parameters: Parameters): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    setFailure(undefined);
    try {
      await action(...parameters);
    } catch (error) {
      if (getErrorCode(error) === 'unknown') console.error(error);
      setFailure({ error });
      if (errorDisplay === 'toast' || !isMounted.current)
        showToast({ message: getErrorMessage(t, error) });
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return {
    run,
    isRunning,
    errorMessage: failure && getErrorMessage(t, failure.error),
    errorCode: failure && getErrorCode(failure.error),
  };
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useTranslation } from '@/i18n/useTranslation';

import { useFeedback } from './useFeedback';

/**
 * Asks before leaving a screen with unsaved input, and calls `onDiscard` when that is confirmed. After saving, call
 * `allowLeaving` and then navigate.
 */
export function useDiscardGuard(hasUnsavedInput: boolean, onDiscard?: () => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation, dismissConfirmation } = useFeedback();
  const isLeavingAllowed = useRef(false);
  const isAsking = useRef(false);

  // A save that was running at Back closes the screen, and the question would then close the one under it.
  useEffect(
    () => () => {
      if (isAsking.current) dismissConfirmation();
    },
    [dismissConfirmation],
  );

  async function confirmDiscard(): Promise<boolean> {
    isAsking.current = true;
    const isConfirmed = await askConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    isAsking.current = false;
    if (isConfirmed) onDiscard?.();
    return isConfirmed;
  }

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return {
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}

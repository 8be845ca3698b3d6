import { calculateExpectedCash, formatMoney } from '@marchante/domain';

import { useTranslation } from '@/i18n/useTranslation';

import { useWorkspace } from '../appContext';
import { useFeedback } from '../useFeedback';

/**
 * Returns the check that precedes every payment from a drawer. It resolves with true when the shift expects
 * at least `cashCents`, or when the member confirms paying more.
 */
export function useDrawerCheck(): (shiftId: string, cashCents: number) => Promise<boolean> {
  const { t } = useTranslation();
  const { documents } = useWorkspace();
  const { askConfirmation } = useFeedback();
  return async (shiftId, cashCents) => {
    const shift = documents.getDocument('shifts', shiftId);
    const expectedCents = shift ? calculateExpectedCash(shift) : 0;
    if (cashCents <= Math.max(expectedCents, 0)) return true;
    return askConfirmation({
      title: t('shifts.drawerCheck.title', { amount: formatMoney(cashCents) }),
      message: t('shifts.drawerCheck.message', { expected: formatMoney(expectedCents) }),
      confirmLabel: t('shifts.drawerCheck.confirm'),
      isDestructive: true,
    });
  };
}

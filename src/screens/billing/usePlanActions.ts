import { getErrorCode, type PaidPlan } from '@marchante/domain';

import { useWorkspace } from '@/hooks/appContext';
import type { useBilling } from '@/hooks/billing/useBilling';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';

/** The Plan screen's actions, with their confirmations and result messages. */
export function usePlanActions(billing: ReturnType<typeof useBilling>) {
  const { t } = useTranslation();
  const { member, clock } = useWorkspace();
  const { showToast, askConfirmation } = useFeedback();
  const { formatDate, getDate } = useFormat();

  /** Undefined when a purchase of `plan` is charged at once. */
  function getStartDate(plan: PaidPlan): string | undefined {
    const startMs = billing.getStartMs(plan);
    return startMs === null ? undefined : formatDate(getDate(startMs));
  }

  return {
    getStartDate,

    /** Resolves for a pending payment too, which the screen then shows. */
    async purchase(plan: PaidPlan, payerEmail: string) {
      const date = getStartDate(plan);
      try {
        const activePlan = await billing.purchasePlan(plan, payerEmail);
        showToast({
          message: date
            ? t('billing.scheduled', { plan: t(`common.plans.${plan}`), date })
            : t('billing.activated', { plan: t(`common.plans.${activePlan}`) }),
        });
      } catch (error) {
        if (getErrorCode(error) !== 'purchase_pending') throw error;
      }
    },

    changeRenewal: useAction(async (plan: PaidPlan) => {
      const values = { plan: t(`common.plans.${plan}`) };
      const isConfirmed = await askConfirmation({
        title: t('billing.change.title', values),
        message: t('billing.change.message', values),
        confirmLabel: t('billing.change.confirm'),
      });
      if (isConfirmed) await billing.purchasePlan(plan, member.email ?? '');
    }),

    cancel: useAction(async () => {
      // The grace period of a failed renewal ends with the subscription.
      const hasPaidDays = (billing.subscription?.paidUntilMs ?? 0) > clock.getTimeMs();
      const isConfirmed = await askConfirmation({
        title: t('billing.cancel.title'),
        message: t(hasPaidDays ? 'billing.cancel.message' : 'billing.cancel.unpaidMessage'),
        confirmLabel: t('billing.cancel.confirm'),
        cancelLabel: t('billing.cancel.keep'),
        isDestructive: true,
      });
      if (isConfirmed) await billing.cancelSubscription();
    }),

    restore: useAction(async () => {
      const plan = await billing.restorePlan();
      showToast({
        message:
          plan === 'free'
            ? t('billing.nothingToRestore')
            : t('billing.restored', { plan: t(`common.plans.${plan}`) }),
      });
    }),
  };
}

import {
  DAY_MS,
  getPurchaseStartMs,
  getSubscriptionStatus,
  PROFILE_ID,
  type PaidPlan,
  type Plan,
} from '@marchante/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { BillingService } from '@/services/billing/types';

import { useWorkspace } from '../appContext';
import { usePermission } from '../useAccess';
import { useDocumentQuery } from '../useDocumentQuery';
import { useSyncStatus } from '../useSyncStatus';

/** How long the Plan screen shows a refused first payment. */
const REFUSAL_DISPLAY_MS = 7 * DAY_MS;

export function usePlanPrices() {
  const workspace = useWorkspace();
  const isConnected = useSyncStatus((status) => status.isConnected);
  return useQuery({
    queryKey: ['planPrices'],
    enabled: isConnected,
    queryFn: () => workspace.services.createBilling(workspace).getPlans(),
  });
}

/** The store's subscription and the actions on it. A member who cannot manage the store sees none. */
export function useBilling() {
  const workspace = useWorkspace();
  const canManage = usePermission('manageStore');
  const { documents, retry: refetch } = useDocumentQuery(
    { collection: 'subscriptions' },
    { enabled: canManage, pageSize: 20 },
  );

  async function runRequest(request: (billing: BillingService) => Promise<Plan>): Promise<Plan> {
    try {
      const activePlan = await request(workspace.services.createBilling(workspace));
      await workspace.fetchDocument('profile', PROFILE_ID);
      return activePlan;
    } finally {
      refetch();
    }
  }

  // A webhook can decide a payment while the screen is open.
  const reloadSubscriptions = useEffectEvent(refetch);
  useEffect(() => {
    if (!canManage) return undefined;
    return workspace.listenToChanges(
      { collection: 'subscriptions', filters: [], sinceMs: workspace.clock.getTimeMs() },
      { onNext: () => reloadSubscriptions(), onError: () => reloadSubscriptions() },
    );
  }, [workspace, canManage]);

  const nowMs = workspace.clock.getTimeMs();
  const [newest] = documents;
  const newestStatus = newest && getSubscriptionStatus(newest);
  const isRecent = newest && nowMs < newest.checkedAtMs + REFUSAL_DISPLAY_MS;
  return {
    canManage,
    /** The newest subscription that has had paid days. */
    subscription: documents.find(({ paidUntilMs }) => paidUntilMs !== null),
    /** The plan whose first payment the provider is still processing. */
    pendingPlan: newestStatus === 'paymentPending' ? newest?.renewalPlan : undefined,
    /** The plan whose first payment the provider has refused, until the next purchase. */
    refusedPlan: isRecent && newestStatus === 'refused' ? newest.renewalPlan : undefined,
    /** Null when a purchase of `plan` is charged at once. */
    getStartMs: (plan: PaidPlan) => getPurchaseStartMs(documents, plan, nowMs),
    purchasePlan: (planId: PaidPlan, payerEmail: string) =>
      runRequest((billing) => billing.purchase(planId, payerEmail)),
    restorePlan: () => runRequest((billing) => billing.restore()),
    cancelSubscription: () => runRequest((billing) => billing.cancel()),
  };
}

import { getSubscriptionStatus, PROFILE_ID, type PaidPlan, type Plan } from '@marchante/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { BillingService } from '@/services/billing/types';

import { useWorkspace } from '../appContext';
import { usePermission } from '../useAccess';
import { useDocumentQuery } from '../useDocumentQuery';
import { useStoreProfile } from '../useDocuments';
import { useSyncStatus } from '../useSyncStatus';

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
  const { plan } = useStoreProfile();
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

  // A webhook can change the plan while the screen is open.
  const reloadSubscriptions = useEffectEvent(() => canManage && refetch());
  useEffect(() => void reloadSubscriptions(), [plan]);

  const [newest] = documents;
  const isPending = newest && getSubscriptionStatus(newest) === 'paymentPending';
  return {
    canManage,
    /** The newest subscription that was ever paid. */
    subscription: documents.find(({ paidUntilMs }) => paidUntilMs !== null),
    /** The plan whose first payment the provider is still processing. */
    pendingPlan: isPending ? newest.renewalPlan : undefined,
    purchasePlan: (planId: PaidPlan, payerEmail: string) =>
      runRequest((billing) => billing.purchase(planId, payerEmail)),
    restorePlan: () => runRequest((billing) => billing.restore()),
    cancelSubscription: () => runRequest((billing) => billing.cancel()),
  };
}

import {
  canRenewAs,
  comparePlans,
  formatMoney,
  getCheapestPlan,
  getPlanWithMoreMembers,
  planSchema,
  type Plan,
} from '@marchante/domain';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Notice } from '@/components/molecules/Notice';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { Screen } from '@/components/templates/Screen';
import { useBilling, usePlanPrices } from '@/hooks/billing/useBilling';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { getErrorMessage } from '@/i18n/errorMessages';
import { useTranslation } from '@/i18n/useTranslation';

import { PlanOption } from './PlanOption';
import { PurchaseSheet } from './PurchaseSheet';
import { SubscriptionNotice } from './SubscriptionNotice';
import { usePlanActions } from './usePlanActions';

/** The plan that the gated action which opened the screen needs, and the sentence that says so. */
function useRequiredPlan(currentPlan: Plan): { plan: Plan; message: string } | undefined {
  const { t } = useTranslation();
  const { feature, needsMoreMembers } = useScreenParams<'Plan'>() ?? {};
  const [initialPlan] = useState(currentPlan);
  if (!feature && !needsMoreMembers) return undefined;

  const plan = feature ? getCheapestPlan(feature) : getPlanWithMoreMembers(initialPlan);
  const planName = t(`common.plans.${plan}`);
  const message = feature
    ? t('billing.featureGate', { feature: t(`common.features.${feature}`), plan: planName })
    : t('billing.memberGate', { plan: planName });
  return comparePlans(plan, currentPlan) > 0 ? { plan, message } : undefined;
}

export function PlanScreen() {
  const { t } = useTranslation();
  const { plan: currentPlan } = useStoreProfile();
  const isConnected = useSyncStatus((status) => status.isConnected);
  const required = useRequiredPlan(currentPlan);
  const prices = usePlanPrices();
  const billing = useBilling();
  const actions = usePlanActions(billing);
  const [plan, setPlan] = useState<Plan>(
    required?.plan ?? (currentPlan === 'free' ? 'basic' : currentPlan),
  );
  const [isPurchasing, setIsPurchasing] = useState(false);

  const { subscription, pendingPlan, refusedPlan, canManage } = billing;
  const isRenewing = subscription?.providerStatus === 'authorized';
  const getPrice = (option: Plan) => (option === 'free' ? 0 : prices.data?.[option]);
  const priceCents = getPrice(plan);

  function renderMainAction() {
    if (!canManage) return <Notice icon="account-key-outline" message={t('billing.ownerOnly')} />;
    if (!isConnected)
      return (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          title={t('common.requiresConnection')}
          message={t('billing.offline')}
        />
      );
    if (pendingPlan)
      return (
        <Button
          label={t('billing.pending.check')}
          isLoading={actions.restore.isRunning}
          onPress={actions.restore.run}
        />
      );
    if (plan === 'free')
      return (
        isRenewing && (
          <Button
            label={t('billing.cancel.moveToFree')}
            isLoading={actions.cancel.isRunning}
            onPress={actions.cancel.run}
          />
        )
      );

    const values = { plan: t(`common.plans.${plan}`) };
    if (subscription && canRenewAs(subscription, plan))
      return subscription.renewalPlan === plan ? null : (
        <Button
          label={t('billing.change.action', values)}
          isLoading={actions.changeRenewal.isRunning}
          onPress={() => actions.changeRenewal.run(plan)}
        />
      );
    if (priceCents === undefined || (plan === currentPlan && !subscription)) return null;
    return (
      <Button
        label={t('billing.subscribe', values)}
        detail={formatMoney(priceCents)}
        onPress={() => setIsPurchasing(true)}
      />
    );
  }

  return (
    <Screen title={t('navigation.routes.Plan')} footer={renderMainAction()}>
      {required && !pendingPlan && (
        <Notice tone="accent" icon="lock-open-outline" message={required.message} />
      )}
      {pendingPlan && (
        <Notice
          tone="warning"
          icon="timer-sand"
          title={t('billing.pending.title')}
          message={t('billing.pending.message', { plan: t(`common.plans.${pendingPlan}`) })}
        />
      )}
      {refusedPlan && (
        <Notice
          tone="danger"
          title={t('billing.refused.title')}
          message={t('billing.refused.message', { plan: t(`common.plans.${refusedPlan}`) })}
        />
      )}
      {subscription && <SubscriptionNotice subscription={subscription} />}
      {isConnected && prices.error && !prices.data && (
        <Notice
          tone="danger"
          title={t('billing.pricesFailed')}
          message={getErrorMessage(t, prices.error)}
          action={{ label: t('common.retry'), onPress: () => void prices.refetch() }}
        />
      )}
      {prices.isLoading ? (
        <SkeletonRows rowCount={3} />
      ) : (
        <Column role="radiogroup">
          {planSchema.options.map((option) => (
            <PlanOption
              key={option}
              plan={option}
              priceCents={getPrice(option)}
              isCurrent={option === currentPlan}
              isSelected={option === plan}
              onSelect={() => setPlan(option)}
            />
          ))}
        </Column>
      )}
      <Text variant="caption" color="secondary" align="center">
        {t('billing.keepsData')}
      </Text>
      {canManage && isConnected && (
        <Column gap="xs">
          <Button
            variant="plain"
            label={t('billing.restore')}
            isLoading={actions.restore.isRunning}
            onPress={actions.restore.run}
          />
          {(isRenewing || pendingPlan) && (
            <Button
              variant="danger"
              label={t('billing.cancel.action')}
              isLoading={actions.cancel.isRunning}
              onPress={actions.cancel.run}
            />
          )}
        </Column>
      )}
      {isPurchasing && plan !== 'free' && priceCents !== undefined && (
        <PurchaseSheet
          plan={plan}
          priceCents={priceCents}
          startDate={actions.getStartDate(plan)}
          replacesPaidPlan={currentPlan !== 'free'}
          onClose={() => setIsPurchasing(false)}
          onPurchase={async (payerEmail) => {
            await actions.purchase(plan, payerEmail);
            setIsPurchasing(false);
          }}
        />
      )}
    </Screen>
  );
}

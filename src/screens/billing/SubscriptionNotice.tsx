import { getSubscriptionStatus, RENEWAL_GRACE_MS, type Subscription } from '@marchante/domain';

import { Notice } from '@/components/molecules/Notice';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';

/** Says what happens at the end of the paid month. */
export function SubscriptionNotice({ subscription }: { subscription: Subscription }) {
  const { t } = useTranslation();
  const { formatDate, getDate } = useFormat();
  // It can be higher than `grantedPlan`, while a cancelled subscription has paid days left.
  const { plan } = useStoreProfile();
  const { paidUntilMs, grantedPlan, renewalPlan } = subscription;
  if (paidUntilMs === null) return null;

  const values = {
    date: formatDate(getDate(paidUntilMs)),
    graceDate: formatDate(getDate(paidUntilMs + RENEWAL_GRACE_MS)),
    plan: t(`common.plans.${plan}`),
    nextPlan: t(`common.plans.${renewalPlan}`),
  };
  switch (getSubscriptionStatus(subscription)) {
    case 'active':
      return renewalPlan === plan ? (
        <Notice tone="success" message={t('billing.status.renews', values)} />
      ) : (
        <Notice icon="calendar-outline" message={t('billing.status.changes', values)} />
      );
    case 'ending':
      return <Notice icon="calendar-outline" message={t('billing.status.ends', values)} />;
    case 'renewalFailed':
      return (
        <Notice
          tone="warning"
          title={t('billing.status.renewalFailed')}
          message={t(
            grantedPlan === 'free' ? 'billing.status.lapsed' : 'billing.status.grace',
            values,
          )}
        />
      );
    default:
      return null;
  }
}

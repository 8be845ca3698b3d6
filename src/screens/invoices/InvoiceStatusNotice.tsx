import type { StoreDocument } from '@marchante/domain';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/molecules/Notice';
import { useInvoiceActions } from '@/hooks/invoices/useInvoiceActions';
import { useInvoiceText } from '@/hooks/invoices/useInvoiceText';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useIsOnline } from '@/hooks/useSyncStatus';

import { OfflineNotice } from './OfflineNotice';

/** Says what is happening to the invoice and what to do next. */
export function InvoiceStatusNotice({ invoice }: { invoice: StoreDocument<'invoices'> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { showToast } = useFeedback();
  const { getErrorText } = useInvoiceText();
  const { refreshStatus } = useInvoiceActions(invoice);
  const { status, error, cancellation } = invoice;

  const refresh = useAction(async () => {
    if ((await refreshStatus()) === 'cancelling')
      showToast({ message: t('invoices.detail.stillPending') });
  });
  const getRefreshAction = (label: string) => ({
    label: refresh.isRunning ? t('common.loading') : label,
    onPress: refresh.run,
  });

  if (status === 'draft' && !isOnline)
    return <OfflineNotice message={t('invoices.detail.queuedMessage')} />;
  if (error && (status === 'failed' || status === 'stamped')) {
    const title = t(`invoices.detail.${status === 'failed' ? 'failedTitle' : 'notCancelledTitle'}`);
    return <Notice tone="danger" title={title} message={getErrorText(error)} />;
  }
  if (error) {
    return (
      <Notice
        tone="warning"
        title={t('invoices.detail.delayedTitle')}
        message={t('invoices.detail.delayedMessage')}
        action={getRefreshAction(t('common.retry'))}
      />
    );
  }
  if (status === 'draft') {
    return (
      <Notice
        icon="timer-sand"
        title={t('invoices.detail.stampingTitle')}
        message={t('invoices.detail.stampingMessage')}
      />
    );
  }
  if (status === 'cancelling') {
    return (
      <Notice
        tone="warning"
        icon="timer-sand"
        title={t('invoices.detail.cancellingTitle')}
        message={t('invoices.detail.cancellingMessage')}
        action={getRefreshAction(t('invoices.detail.checkStatus'))}
      />
    );
  }
  if (!cancellation) return null;
  return (
    <Notice
      tone="neutral"
      title={t('invoices.detail.cancelledTitle')}
      message={t(
        `invoices.detail.${cancellation.reason === '04' ? 'reissueGlobal' : 'cancelledMessage'}`,
      )}
    />
  );
}

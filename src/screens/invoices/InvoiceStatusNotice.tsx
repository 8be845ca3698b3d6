import { isWaitingForTaxRates, type InvoiceError, type StoreDocument } from '@marchante/domain';

import { Notice } from '@/components/molecules/Notice';
import { useInvoiceActions } from '@/hooks/invoices/useInvoiceActions';
import { getKindKey, useInvoiceText } from '@/hooks/invoices/useInvoiceText';
import { usePermission } from '@/hooks/useAccess';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

import { OfflineNotice } from './OfflineNotice';

const isProviderSilent = (error: InvoiceError) =>
  'code' in error && error.code === 'provider_unavailable';

/** Says what is happening to an invoice that is not simply stamped, and what to do next. */
export function InvoiceStatusNotice({ invoice }: { invoice: StoreDocument<'invoices'> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { showToast } = useFeedback();
  const { getErrorText } = useInvoiceText();
  const { refreshStatus } = useInvoiceActions(invoice);
  const mayEditCatalog = usePermission('editCatalog');
  const { status, error, cancellation } = invoice;

  const refresh = useAction(async () => {
    const isUnchanged = (await refreshStatus()) === status;
    const message = t(`invoices.detail.${status === 'draft' ? 'stillUnstamped' : 'stillPending'}`);
    if (isUnchanged) showToast({ message });
  });
  const getRefreshAction = (label: string) => ({
    label: refresh.isRunning ? t('common.loading') : label,
    onPress: refresh.run,
  });

  if (status === 'draft' && !isOnline)
    return <OfflineNotice message={t('invoices.detail.queuedMessage')} />;
  if (isWaitingForTaxRates(invoice)) {
    const message = t(`invoices.detail.${mayEditCatalog ? 'chooseRates' : 'askOwnerForRates'}`);
    return (
      <Notice tone="warning" title={t('invoices.editor.ratesMissingTitle')} message={message} />
    );
  }
  if (error && status === 'failed')
    return (
      <Notice
        tone="danger"
        title={t('invoices.detail.failedTitle')}
        message={getErrorText(error)}
      />
    );
  if (error) {
    const retryMessage = t('invoices.detail.delayedMessage');
    return (
      <Notice
        tone="warning"
        title={t(`invoices.detail.${isProviderSilent(error) ? 'delayedTitle' : 'deferredTitle'}`)}
        message={isProviderSilent(error) ? retryMessage : `${getErrorText(error)}\n${retryMessage}`}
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
  if (status !== 'cancelled') return null;
  return (
    <Notice
      tone="neutral"
      title={t('invoices.detail.cancelledTitle')}
      message={t(
        cancellation?.reason === '04'
          ? 'invoices.detail.reissueGlobal'
          : `invoices.kinds.${getKindKey(invoice.content)}.cancelledMessage`,
      )}
    />
  );
}

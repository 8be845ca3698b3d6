import {
  getFormerIssuerRfc,
  getInvoiceIssue,
  haveSalesChanged,
  type StoreDocument,
} from '@marchante/domain';

import { Button } from '@/components/atoms/Button';
import { Row } from '@/components/atoms/Stack';
import { Notice } from '@/components/molecules/Notice';
import { useInvoiceActions } from '@/hooks/invoices/useInvoiceActions';
import { useInvoiceText } from '@/hooks/invoices/useInvoiceText';
import { usePermission } from '@/hooks/useAccess';
import { useAction } from '@/hooks/useAction';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from '@/i18n/useTranslation';

interface InvoiceProps {
  invoice: StoreDocument<'invoices'>;
}

/** Finds a cancellation that was made in SAT's portal. */
function SatCheckButton({ invoice }: InvoiceProps) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { refreshStatus } = useInvoiceActions(invoice);
  const check = useAction(async () => {
    if ((await refreshStatus()) === 'stamped')
      showToast({ message: t('invoices.issues.stillValid') });
  });
  return (
    <Button
      fill
      variant="secondary"
      size="compact"
      label={t('invoices.issues.checkSat')}
      isLoading={check.isRunning}
      onPress={check.run}
    />
  );
}

function FailedCancellation({ invoice, errorText }: InvoiceProps & { errorText: string }) {
  const { t } = useTranslation();
  const isOwner = usePermission('manageStore');
  const keep = useAction(useInvoiceActions(invoice).keepInvoice);
  const isDuplicated = getInvoiceIssue(invoice) === 'duplicated';
  const nextStep = t(`invoices.issues.${isOwner ? 'duplicatedMessage' : 'askOwner'}`);
  return (
    <>
      <Notice
        tone="danger"
        title={t(`invoices.issues.${isDuplicated ? 'duplicatedTitle' : 'notCancelledTitle'}`)}
        message={isDuplicated ? `${errorText}\n${nextStep}` : errorText}
      />
      <Row align="stretch">
        <SatCheckButton invoice={invoice} />
        {isOwner && !isDuplicated && (
          <Button
            fill
            variant="secondary"
            size="compact"
            label={t('invoices.issues.keep')}
            isLoading={keep.isRunning}
            onPress={keep.run}
          />
        )}
      </Row>
    </>
  );
}

interface InvoiceIssueNoticeProps extends InvoiceProps {
  heldSales: StoreDocument<'sales'>[];
  /** Absent when the member cannot cancel the invoice. */
  onCancel: (() => void) | undefined;
}

function MissingComplementNotice({ invoice }: InvoiceProps) {
  const { t } = useTranslation();
  const resume = useAction(useInvoiceActions(invoice).resumeComplements);
  return (
    <Notice
      tone="warning"
      title={t('invoices.complement.missingTitle')}
      message={t('invoices.complement.missingMessage')}
      action={{ label: t('invoices.stamp'), onPress: resume.run }}
    />
  );
}

/** What keeps a stamped invoice pending, and how to resolve it. */
export function InvoiceIssueNotice({ invoice, heldSales, onCancel }: InvoiceIssueNoticeProps) {
  const { t } = useTranslation();
  const { getErrorText } = useInvoiceText();
  const isOwner = usePermission('manageStore');
  const { error, content, deferral, uncreditedReturnIds } = invoice;
  const cancelAction = onCancel && { label: t('common.cancel'), onPress: onCancel };
  // An invoice of format 1 did not record its returns, so none can get a credit note.
  const salesChangedStep = uncreditedReturnIds
    ? t('invoices.issues.credit')
    : t(
        isOwner
          ? `invoices.issues.reissue.${content.kind === 'global' ? 'global' : 'named'}`
          : 'invoices.issues.askOwner',
      );
  return (
    <>
      {error && <FailedCancellation invoice={invoice} errorText={getErrorText(error)} />}
      {haveSalesChanged(invoice, heldSales) && (
        <Notice
          tone="warning"
          title={t('invoices.issues.salesChangedTitle')}
          message={`${t('invoices.issues.salesChangedMessage')} ${salesChangedStep}`}
          action={uncreditedReturnIds ? undefined : cancelAction}
        />
      )}
      {content.kind === 'complement' && content.isPaymentVoided && (
        <Notice
          tone="warning"
          title={t('invoices.complement.voidedTitle')}
          message={t(isOwner ? 'invoices.complement.voidedMessage' : 'invoices.issues.askOwner')}
          action={cancelAction}
        />
      )}
      {deferral?.isPaused && <MissingComplementNotice invoice={invoice} />}
    </>
  );
}

/** Replaces the cancel button of an invoice that the store's current seal cannot cancel. */
export function FormerIssuerNotice({ invoice }: InvoiceProps) {
  const { t } = useTranslation();
  const rfc = getFormerIssuerRfc(invoice, useStoreProfile().issuer);
  return (
    <>
      <Notice message={t('errors.issuer_changed', { rfc })} />
      <Row>
        <SatCheckButton invoice={invoice} />
      </Row>
    </>
  );
}

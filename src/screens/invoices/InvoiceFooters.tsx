import { isWaitingForTaxRates, type StoreDocument } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/atoms/Button';
import { Row } from '@/components/atoms/Stack';
import { useInvoiceActions } from '@/hooks/invoices/useInvoiceActions';
import { getKindKey } from '@/hooks/invoices/useInvoiceText';
import { useFeature, usePermission } from '@/hooks/useAccess';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useScreenExit } from '@/hooks/useScreenExit';
import { useTranslation } from '@/i18n/useTranslation';

interface FooterProps {
  invoice: StoreDocument<'invoices'>;
}

export function SharingFooter({ invoice }: FooterProps) {
  const { t } = useTranslation();
  const actions = useInvoiceActions(invoice);
  const shareXml = useAction(actions.shareXml);
  const sharePdf = useAction(actions.sharePdf);
  return (
    <Row>
      <Button
        variant="secondary"
        size="large"
        label={t('invoices.detail.shareXml')}
        isLoading={shareXml.isRunning}
        onPress={shareXml.run}
      />
      <Button
        fill
        icon="share-variant-outline"
        label={t('invoices.detail.sharePdf')}
        isLoading={sharePdf.isRunning}
        onPress={sharePdf.run}
      />
    </Row>
  );
}

export function FailedInvoiceFooter({ invoice, onCorrect }: FooterProps & { onCorrect(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { closeScreen } = useScreenExit();
  const { askConfirmation } = useFeedback();
  const actions = useInvoiceActions(invoice);
  const retry = useAction(actions.retryInvoice);
  const { runOrOpenPlan } = useFeature('invoicing');
  const asksForRates = usePermission('editCatalog') && isWaitingForTaxRates(invoice);
  const { id: failedInvoiceId, content } = invoice;

  function getMainAction() {
    if (content.kind === 'named') {
      const label = t(asksForRates ? 'invoices.taxRates.choose' : 'invoices.detail.correct');
      return { label, onPress: onCorrect };
    }
    if (content.kind !== 'global' || !asksForRates)
      return { label: t('common.retry'), onPress: retry.run };
    const openRates = () =>
      navigation.navigate('GlobalInvoice', { failedInvoiceId, period: content.period });
    return { label: t('invoices.taxRates.choose'), onPress: () => runOrOpenPlan(openRates) };
  }

  const discard = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t(`invoices.kinds.${getKindKey(content)}.discardTitle`),
      message: t(`invoices.kinds.${getKindKey(content)}.discardMessage`),
      confirmLabel: t('invoices.detail.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await actions.discardInvoice();
    closeScreen();
  });

  return (
    <Row>
      <Button
        variant="secondary"
        size="large"
        label={t('invoices.detail.discard')}
        onPress={discard.run}
      />
      <Button fill {...getMainAction()} />
    </Row>
  );
}

/** Shares SAT's acknowledgement of the cancellation. */
export function CancellationReceiptButton({ invoice }: FooterProps) {
  const { t } = useTranslation();
  const share = useAction(useInvoiceActions(invoice).shareCancellationReceipt);
  return (
    <Button
      variant="secondary"
      icon="file-check-outline"
      label={t('invoices.cancellation.shareReceipt')}
      isLoading={share.isRunning}
      onPress={share.run}
    />
  );
}

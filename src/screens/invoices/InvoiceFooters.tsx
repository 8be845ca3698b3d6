import type { StoreDocument } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { Row } from '@/components/atoms/Stack';
import { useInvoiceActions } from '@/hooks/invoices/useInvoiceActions';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';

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
  const { askConfirmation } = useFeedback();
  const actions = useInvoiceActions(invoice);
  const retry = useAction(actions.retryGlobalInvoice);
  const isGlobal = invoice.content.kind === 'global';

  const discard = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('invoices.detail.discardTitle'),
      message: t('invoices.detail.discardMessage'),
      confirmLabel: t('invoices.detail.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await actions.discardInvoice();
    navigation.goBack();
  });

  return (
    <Row>
      <Button
        variant="secondary"
        size="large"
        label={t('invoices.detail.discard')}
        onPress={discard.run}
      />
      <Button
        fill
        label={t(isGlobal ? 'common.retry' : 'invoices.detail.correct')}
        onPress={isGlobal ? retry.run : onCorrect}
      />
    </Row>
  );
}

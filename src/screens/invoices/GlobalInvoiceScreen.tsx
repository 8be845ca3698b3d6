import { getErrorCode, type UnlistedTaxRate } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Text } from '@/components/atoms/Text';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { ValueRow } from '@/components/molecules/ValueRow';
import { Screen } from '@/components/templates/Screen';
import { useGlobalInvoice } from '@/hooks/invoices/useGlobalInvoice';
import { useInvoiceText } from '@/hooks/invoices/useInvoiceText';
import { useMissingTaxRates } from '@/hooks/invoices/useTaxRates';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormat } from '@/hooks/useFormat';
import { useScreenExit } from '@/hooks/useScreenExit';
import { useScreenParams } from '@/hooks/useScreenParams';
import { getErrorMessage } from '@/i18n/errorMessages';
import { useTranslation } from '@/i18n/useTranslation';

import { GlobalInvoicePreview } from './GlobalInvoicePreview';
import { getLatestPeriod, InvoicePeriodFields } from './InvoicePeriodFields';
import { InvoiceRow } from './InvoiceRow';
import { IssuerNotice } from './IssuerNotice';
import { OfflineNotice } from './OfflineNotice';
import { StampButton } from './StampButton';
import { TaxRatesForm } from './TaxRatesForm';

export function GlobalInvoiceScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { closeScreen, replaceScreen } = useScreenExit();
  const retry = useScreenParams<'GlobalInvoice'>();
  const { askConfirmation } = useFeedback();
  const { getToday } = useFormat();
  const { formatPeriod } = useInvoiceText();
  const [{ period, unlistedTaxRates }, setRequest] = useState(() => ({
    period: retry?.period ?? getLatestPeriod('monthly', getToday()),
    unlistedTaxRates: [] as UnlistedTaxRate[],
  }));
  const [isChoosingRates, setIsChoosingRates] = useState(false);
  const { preview, unstampedInvoice, earlierRates, submitGlobalInvoice } = useGlobalInvoice(
    period,
    retry?.failedInvoiceId ?? null,
  );
  const { missingItems } = useMissingTaxRates(preview.data?.unratedItems ?? [], unlistedTaxRates);
  const isTooLarge = getErrorCode(preview.error) === 'too_many_sales';

  const submit = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('invoices.global.confirmTitle'),
      message: t('invoices.global.confirmMessage', { period: formatPeriod(period) }),
      confirmLabel: t('invoices.stamp'),
    });
    if (!isConfirmed) return;
    const invoiceId = await submitGlobalInvoice(unlistedTaxRates);
    if (retry) closeScreen();
    else replaceScreen('InvoiceDetail', { invoiceId });
  });

  if (isChoosingRates) {
    return (
      <TaxRatesForm
        items={missingItems}
        earlierRates={earlierRates}
        onConfirmed={(chosenRates) => {
          setRequest({ period, unlistedTaxRates: [...unlistedTaxRates, ...chosenRates] });
          setIsChoosingRates(false);
        }}
      />
    );
  }

  function renderAction() {
    if (unstampedInvoice) {
      const invoiceId = unstampedInvoice.id;
      const openInvoice = () => navigation.navigate('InvoiceDetail', { invoiceId });
      return <Button label={t('invoices.global.openUnstamped')} onPress={openInvoice} />;
    }
    if (missingItems.length > 0)
      return (
        <Button label={t('invoices.taxRates.choose')} onPress={() => setIsChoosingRates(true)} />
      );
    return (
      <StampButton
        totalCents={preview.data?.totalCents}
        isLoading={submit.isRunning}
        disabled={preview.isLoading || isTooLarge || preview.data?.saleCount === 0}
        onPress={submit.run}
      />
    );
  }

  return (
    <Screen title={t('invoices.globalInvoice')} footer={renderAction()}>
      <Text color="secondary">{t('invoices.global.intro')}</Text>
      <IssuerNotice />
      {retry ? (
        <Card>
          <ValueRow label={t('invoices.global.period')} value={formatPeriod(period)} />
        </Card>
      ) : (
        <InvoicePeriodFields
          period={period}
          onChange={(chosenPeriod) => setRequest({ period: chosenPeriod, unlistedTaxRates: [] })}
        />
      )}
      {unstampedInvoice ? (
        <>
          <Notice tone="warning" message={t('invoices.global.unstamped')} />
          <RowGroup>
            <InvoiceRow invoice={unstampedInvoice} />
          </RowGroup>
        </>
      ) : (
        <>
          <OfflineNotice message={t('invoices.global.offline')} />
          {preview.isLoading && <SkeletonRows rowCount={2} />}
          {preview.error && (
            <Notice
              tone="danger"
              message={getErrorMessage(t, preview.error)}
              action={
                isTooLarge ? undefined : { label: t('common.retry'), onPress: preview.refetch }
              }
            />
          )}
          {preview.data && <GlobalInvoicePreview {...preview.data} />}
          {missingItems.length > 0 && (
            <Notice tone="warning" message={t('errors.tax_rate_missing')} />
          )}
          <Notice message={t('invoices.global.syncHint')} />
        </>
      )}
    </Screen>
  );
}

import {
  formatMoney,
  getErrorCode,
  getInvoicePeriod,
  getPeriodicities,
  listInvoicePeriods,
  type InvoicePeriod,
  type Periodicity,
} from '@marchante/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/atoms/Card';
import { Text } from '@/components/atoms/Text';
import { MainFigure } from '@/components/molecules/MainFigure';
import { Notice } from '@/components/molecules/Notice';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { SelectField } from '@/components/organisms/SelectField';
import { Screen } from '@/components/templates/Screen';
import { useGlobalInvoice } from '@/hooks/invoices/useGlobalInvoice';
import { useInvoiceText } from '@/hooks/invoices/useInvoiceText';
import { useAction } from '@/hooks/useAction';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormat } from '@/hooks/useFormat';
import { getErrorMessage } from '@/i18n/errorMessages';

import { IssuerNotice } from './IssuerNotice';
import { OfflineNotice } from './OfflineNotice';
import { StampButton } from './StampButton';

const SELECTABLE_PERIOD_COUNT = 36;

export function GlobalInvoiceScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation } = useFeedback();
  const { issuer } = useStoreProfile();
  const today = useFormat().getToday();
  const { formatPeriod } = useInvoiceText();
  const getLatestPeriod = (periodicity: Periodicity) =>
    listInvoicePeriods(periodicity, today, 1)[0] as InvoicePeriod;
  const [period, setPeriod] = useState(() => getLatestPeriod('monthly'));
  const { periodicity } = period;
  const { preview, submitGlobalInvoice } = useGlobalInvoice(period);
  const isTooLarge = getErrorCode(preview.error) === 'too_many_sales';

  const submit = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('invoices.global.confirmTitle'),
      message: t('invoices.global.confirmMessage', { period: formatPeriod(period) }),
      confirmLabel: t('invoices.stamp'),
    });
    if (!isConfirmed) return;
    const invoiceId = await submitGlobalInvoice();
    navigation.dispatch(StackActions.replace('InvoiceDetail', { invoiceId }));
  });

  return (
    <Screen
      title={t('invoices.globalInvoice')}
      footer={
        <StampButton
          totalCents={preview.data?.totalCents}
          isLoading={submit.isRunning}
          disabled={preview.isLoading || isTooLarge || preview.data?.saleCount === 0}
          onPress={submit.run}
        />
      }
    >
      <Text color="secondary">{t('invoices.global.intro')}</Text>
      <IssuerNotice />
      <SelectField
        label={t('invoices.global.periodicity')}
        choices={getPeriodicities(issuer?.taxRegime).map((value) => ({
          value,
          label: t(`invoices.global.periodicities.${value}`),
        }))}
        value={periodicity}
        onChange={(value) => setPeriod(getLatestPeriod(value))}
      />
      <SelectField
        label={t('invoices.global.period')}
        choices={listInvoicePeriods(periodicity, today, SELECTABLE_PERIOD_COUNT).map((choice) => ({
          value: choice.startDate,
          label: formatPeriod(choice),
        }))}
        value={period.startDate}
        onChange={(date) => setPeriod(getInvoicePeriod({ periodicity, date }))}
      />
      <OfflineNotice message={t('invoices.editor.offline')} />
      {preview.isLoading && <SkeletonRows rowCount={2} />}
      {preview.error && (
        <Notice
          tone="danger"
          message={getErrorMessage(t, preview.error)}
          action={isTooLarge ? undefined : { label: t('common.retry'), onPress: preview.refetch }}
        />
      )}
      {preview.data && (
        <Card>
          <MainFigure
            label={t('invoices.global.uninvoiced')}
            value={formatMoney(preview.data.totalCents)}
          />
          <Text color="secondary" align="center">
            {preview.data.saleCount > 0
              ? t('invoices.saleCount', { count: preview.data.saleCount })
              : t('errors.nothing_to_invoice')}
          </Text>
        </Card>
      )}
      {preview.data?.unpaidSaleCount ? (
        <Notice
          tone="warning"
          message={t('invoices.global.unpaid', { count: preview.data.unpaidSaleCount })}
        />
      ) : null}
      <Notice message={t('invoices.global.syncHint')} />
    </Screen>
  );
}

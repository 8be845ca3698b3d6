import {
  formatPaymentForm,
  isWaitingForTaxRates,
  paymentFormSchema,
  type NamedInvoiceDetails,
} from '@marchante/domain';
import { useState } from 'react';
import { Controller } from 'react-hook-form';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { SwitchRow } from '@/components/molecules/SwitchRow';
import { FormSelectField } from '@/components/organisms/SelectField';
import { Screen } from '@/components/templates/Screen';
import { useInvoiceForm, type InvoiceFormSource } from '@/hooks/invoices/useInvoiceForm';
import { useInvoiceText } from '@/hooks/invoices/useInvoiceText';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDocument } from '@/hooks/useDocuments';
import { useScreenExit } from '@/hooks/useScreenExit';
import { useTranslation } from '@/i18n/useTranslation';

import { InvoiceTotalsCard } from './InvoiceTotalsCard';
import { IssuerNotice } from './IssuerNotice';
import { OfflineNotice } from './OfflineNotice';
import { StampButton } from './StampButton';
import { CustomerPickerSheet } from '../shared/CustomerPickerSheet';
import { TaxDetailsFields } from '../shared/TaxDetailsFields';

const PAYMENT_FORM_CHOICES = paymentFormSchema.options.map((value) => ({
  value,
  label: formatPaymentForm(value),
}));

export function InvoiceForm(source: InvoiceFormSource) {
  const { sales, baseInvoice } = source;
  const { t } = useTranslation();
  const { closeScreen, replaceScreen } = useScreenExit();
  const { getErrorText } = useInvoiceText();
  const invoiceForm = useInvoiceForm(source);
  const { form, mode, totals, saleError } = invoiceForm;
  const { control } = form;
  const customer = useDocument('customers', invoiceForm.customerId);
  const [isPickingCustomer, setIsPickingCustomer] = useState(false);
  const { allowLeaving } = useDiscardGuard(invoiceForm.hasUnsavedInput, invoiceForm.removeDraft);

  const submit = useAction(async (details: NamedInvoiceDetails) => {
    const invoiceId = await invoiceForm.submitInvoice(details);
    allowLeaving();
    if (mode === 'correct') closeScreen();
    else replaceScreen('InvoiceDetail', { invoiceId });
  });

  const submitProps = {
    isLoading: submit.isRunning,
    disabled: invoiceForm.hasInvalidRfc || saleError !== undefined,
    onPress: form.handleSubmit(submit.run),
  };

  const renderSwitch = (name: 'itemizesIeps' | 'withholdsIsr') => (
    <Controller
      control={control}
      name={name}
      render={({ field }) => (
        <SwitchRow
          label={t(`invoices.editor.${name}`)}
          description={t(`invoices.editor.${name}Hint`)}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    />
  );

  return (
    <Screen
      title={t(`invoices.editor.titles.${mode}`)}
      footer={
        totals ? (
          <StampButton totalCents={totals.totalCents} {...submitProps} />
        ) : (
          <Button label={t('invoices.editor.saveForOwner')} {...submitProps} />
        )
      }
    >
      {saleError && <Notice tone="warning" message={t(`errors.${saleError}`)} />}
      {!totals && (
        <Notice
          tone="warning"
          title={t('invoices.editor.ratesMissingTitle')}
          message={t('invoices.editor.ratesMissingMessage')}
        />
      )}
      {mode === 'correct' && baseInvoice?.error && !isWaitingForTaxRates(baseInvoice) && (
        <Notice tone="danger" message={getErrorText(baseInvoice.error)} />
      )}
      {mode === 'replace' && <Notice message={t('invoices.editor.replaceMessage')} />}
      {invoiceForm.isDeferred && (
        <Notice
          icon="calendar-clock-outline"
          title={t('invoices.deferral.title')}
          message={t('invoices.deferral.message')}
        />
      )}
      <IssuerNotice />
      <OfflineNotice message={t('invoices.editor.offline')} />

      <Section
        title={t('invoices.editor.receiver')}
        action={
          <Badge
            tone="accent"
            icon="account-outline"
            label={customer?.name ?? t('invoices.editor.pickCustomer')}
            onPress={() => setIsPickingCustomer(true)}
          />
        }
      >
        <Column>
          <TaxDetailsFields control={control} name="receiver" />
          {!invoiceForm.isDeferred && (
            <FormSelectField
              control={control}
              name="paymentForm"
              label={t('invoices.fields.paymentForm')}
              choices={PAYMENT_FORM_CHOICES}
            />
          )}
          {customer && (
            <Text variant="caption" color="secondary">
              {t('invoices.editor.remembered', { name: customer.name })}
            </Text>
          )}
        </Column>
      </Section>

      <RowGroup>
        {invoiceForm.hasIeps && renderSwitch('itemizesIeps')}
        {invoiceForm.canWithhold && renderSwitch('withholdsIsr')}
      </RowGroup>

      {totals && (
        <Section
          title={
            sales.length === 1
              ? t('invoices.editor.receipt', { number: sales[0]?.receiptNumber })
              : t('invoices.saleCount', { count: sales.length })
          }
        >
          <InvoiceTotalsCard totals={totals} />
        </Section>
      )}

      {isPickingCustomer && (
        <CustomerPickerSheet
          selectedId={invoiceForm.customerId}
          onSelect={(customerId) => {
            invoiceForm.selectCustomer(customerId);
            setIsPickingCustomer(false);
          }}
          onClose={() => setIsPickingCustomer(false)}
        />
      )}
    </Screen>
  );
}

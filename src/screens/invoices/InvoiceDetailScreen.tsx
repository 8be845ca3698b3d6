import {
  calculateNetTotal,
  formatMoney,
  getReceiverRfc,
  haveSalesChanged,
  type StoreDocument,
} from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { IconTile } from '@/components/atoms/IconTile';
import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { ListRow } from '@/components/molecules/ListRow';
import { MainFigure } from '@/components/molecules/MainFigure';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { Screen } from '@/components/templates/Screen';
import { useHeldSales } from '@/hooks/invoices/useInvoiceSales';
import { useInvoiceText } from '@/hooks/invoices/useInvoiceText';
import { useFeature, usePermission } from '@/hooks/useAccess';
import { useDocumentQuery } from '@/hooks/useDocumentQuery';
import { useFormat } from '@/hooks/useFormat';
import { useScreenParams } from '@/hooks/useScreenParams';

import { CancelInvoiceSheet } from './CancelInvoiceSheet';
import { InvoiceFacts } from './InvoiceFacts';
import { FailedInvoiceFooter, SharingFooter } from './InvoiceFooters';
import { InvoiceRow } from './InvoiceRow';
import { InvoiceStatusBadge } from './InvoiceStatusBadge';
import { InvoiceStatusNotice } from './InvoiceStatusNotice';
import { OfflineNotice } from './OfflineNotice';
import { DocumentLoader } from '../shared/DocumentLoader';
import { MissingDocumentsNotice } from '../shared/MissingDocumentsNotice';

function RelatedInvoice({ title, invoiceId }: { title: string; invoiceId: string | null }) {
  const [invoice] = useDocumentQuery({
    collection: 'invoices',
    ids: invoiceId ? [invoiceId] : [],
  }).documents;
  if (!invoice) return null;
  return (
    <Section title={title}>
      <RowGroup>
        <InvoiceRow invoice={invoice} />
      </RowGroup>
    </Section>
  );
}

function InvoicedSales({ sales }: { sales: StoreDocument<'sales'>[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormat();
  const canOpenSales = usePermission('sell');
  if (sales.length === 0) return null;
  return (
    <Section title={t('invoices.sales')}>
      <RowGroup>
        {sales.map((sale) => (
          <ListRow
            key={sale.id}
            leading={<IconTile icon="receipt-text-outline" />}
            title={sale.receiptNumber}
            subtitle={formatDayAndTime(sale.createdAtMs)}
            value={formatMoney(calculateNetTotal(sale))}
            onPress={
              canOpenSales
                ? () => navigation.navigate('SaleDetail', { saleId: sale.id })
                : undefined
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function InvoiceDetail({ invoice }: { invoice: StoreDocument<'invoices'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getTitle, getReceiverName } = useInvoiceText();
  const { runOrOpenPlan } = useFeature('invoicing');
  const { sales: heldSales, progress } = useHeldSales(invoice);
  const [isChoosingReason, setIsChoosingReason] = useState(false);
  const { status, content, amounts, stamp, saleIds } = invoice;
  const canCancel = usePermission('manageStore') && status === 'stamped';

  const openEditor = () =>
    runOrOpenPlan(() =>
      navigation.navigate('InvoiceEditor', { saleIds, baseInvoiceId: invoice.id }),
    );
  const cancelAction = { label: t('common.cancel'), onPress: () => setIsChoosingReason(true) };
  const footer = stamp ? (
    <SharingFooter invoice={invoice} />
  ) : (
    status === 'failed' && <FailedInvoiceFooter invoice={invoice} onCorrect={openEditor} />
  );

  return (
    <Screen
      title={getTitle(invoice)}
      headerRight={<InvoiceStatusBadge status={status} />}
      footer={footer}
    >
      <InvoiceStatusNotice invoice={invoice} />
      {status === 'stamped' && haveSalesChanged(invoice, heldSales) && (
        <Notice
          tone="warning"
          title={t('invoices.detail.salesChangedTitle')}
          message={t('invoices.detail.salesChangedMessage')}
          action={canCancel ? cancelAction : undefined}
        />
      )}
      {stamp && <OfflineNotice message={t('invoices.detail.sharingOffline')} />}
      <Card>
        {amounts && (
          <MainFigure
            label={t('invoices.saleCount', { count: amounts.saleCount })}
            value={formatMoney(amounts.totalCents)}
            color={status === 'cancelled' ? 'secondary' : 'default'}
          />
        )}
        <Column gap="none">
          <Text variant="bodyStrong" align="center">
            {getReceiverName(invoice)}
          </Text>
          <Text variant="caption" color="secondary" align="center" selectable>
            {getReceiverRfc(content)}
          </Text>
        </Column>
      </Card>
      <InvoiceFacts invoice={invoice} />
      <RelatedInvoice title={t('invoices.detail.replaces')} invoiceId={invoice.replacedInvoiceId} />
      <RelatedInvoice
        title={t('invoices.detail.replacedBy')}
        invoiceId={invoice.replacementInvoiceId}
      />
      {content.kind === 'named' && <InvoicedSales sales={heldSales} />}
      <MissingDocumentsNotice progress={progress} title={t('sales.history.incomplete')} />
      {canCancel && (
        <Button
          variant="danger"
          label={t('invoices.cancellation.action')}
          onPress={cancelAction.onPress}
        />
      )}
      {isChoosingReason && (
        <CancelInvoiceSheet
          invoice={invoice}
          onReplace={openEditor}
          onClose={() => setIsChoosingReason(false)}
        />
      )}
    </Screen>
  );
}

export function InvoiceDetailScreen() {
  const { t } = useTranslation();
  return (
    <DocumentLoader
      collection="invoices"
      id={useScreenParams<'InvoiceDetail'>().invoiceId}
      title={t('invoices.invoice')}
      missingState={{
        icon: 'file-hidden',
        title: t('invoices.detail.missingTitle'),
        message: t('invoices.detail.missingMessage'),
      }}
    >
      {(invoice) => <InvoiceDetail key={invoice.id} invoice={invoice} />}
    </DocumentLoader>
  );
}

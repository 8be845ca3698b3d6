import {
  calculateNetTotal,
  formatMoney,
  getFormerIssuerRfc,
  getReceiverRfc,
  type StoreDocument,
} from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { IconTile } from '@/components/atoms/IconTile';
import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { ListRow } from '@/components/molecules/ListRow';
import { MainFigure } from '@/components/molecules/MainFigure';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { Screen } from '@/components/templates/Screen';
import { useHeldSales } from '@/hooks/invoices/useInvoiceSales';
import { getKindKey, useInvoiceText } from '@/hooks/invoices/useInvoiceText';
import { useFeature, usePermission } from '@/hooks/useAccess';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { CancelInvoiceSheet } from './CancelInvoiceSheet';
import { InvoiceBalanceCard } from './InvoiceBalanceCard';
import { InvoiceFacts } from './InvoiceFacts';
import { CancellationReceiptButton, FailedInvoiceFooter, SharingFooter } from './InvoiceFooters';
import { FormerIssuerNotice, InvoiceIssueNotice } from './InvoiceIssueNotice';
import { InvoiceStatusBadge } from './InvoiceStatusBadge';
import { InvoiceStatusNotice } from './InvoiceStatusNotice';
import { OfflineNotice } from './OfflineNotice';
import { RelatedInvoices } from './RelatedInvoices';
import { UncreditedReturns } from './UncreditedReturns';
import { UnreadableInvoice } from './UnreadableInvoice';
import { DocumentLoader } from '../shared/DocumentLoader';
import { MissingDocumentsNotice } from '../shared/MissingDocumentsNotice';

function InvoicedSales({
  sales,
  layawayIds,
}: {
  sales: StoreDocument<'sales'>[];
  layawayIds: string[];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormat();
  const canOpenSales = usePermission('sell');
  const openSale = (id: string) =>
    layawayIds.includes(id)
      ? navigation.navigate('LayawayDetail', { layawayId: id })
      : navigation.navigate('SaleDetail', { saleId: id });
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
            onPress={canOpenSales ? () => openSale(sale.id) : undefined}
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
  const { sales: heldSales, layawayIds, progress } = useHeldSales(invoice);
  const [isChoosingReason, setIsChoosingReason] = useState(false);
  const { status, content, amounts, stamp, saleIds } = invoice;
  const mayCancel = usePermission('manageStore') && status === 'stamped';
  const hasFormerIssuer = getFormerIssuerRfc(invoice, useStoreProfile().issuer) !== undefined;
  const canCancel = mayCancel && !hasFormerIssuer;

  const openEditor = () =>
    runOrOpenPlan(() =>
      navigation.navigate('InvoiceEditor', { saleIds, baseInvoiceId: invoice.id }),
    );
  function getAmountLabel(count: number): string {
    if (content.kind === 'complement')
      return t('invoices.complement.installment', { number: content.installmentNumber });
    return content.kind === 'creditNote'
      ? t('invoices.creditNote.amount')
      : t('invoices.saleCount', { count });
  }
  const openReasons = () => setIsChoosingReason(true);
  const footer = stamp ? (
    <SharingFooter invoice={invoice} />
  ) : (
    status === 'failed' && <FailedInvoiceFooter invoice={invoice} onCorrect={openEditor} />
  );

  return (
    <Screen
      title={getTitle(invoice)}
      headerRight={<InvoiceStatusBadge invoice={invoice} />}
      footer={footer}
    >
      {status === 'stamped' ? (
        <InvoiceIssueNotice
          invoice={invoice}
          heldSales={heldSales}
          onCancel={canCancel ? openReasons : undefined}
        />
      ) : (
        <InvoiceStatusNotice invoice={invoice} />
      )}
      {stamp && <OfflineNotice message={t('invoices.detail.sharingOffline')} />}
      <Card>
        {amounts && (
          <MainFigure
            label={getAmountLabel(amounts.saleCount)}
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
      <UncreditedReturns invoice={invoice} />
      <InvoiceBalanceCard invoice={invoice} />
      <RelatedInvoices invoice={invoice} />
      <InvoiceFacts invoice={invoice} />
      {content.kind === 'named' && <InvoicedSales sales={heldSales} layawayIds={layawayIds} />}
      <MissingDocumentsNotice progress={progress} title={t('sales.history.incomplete')} />
      {status === 'cancelled' && invoice.cancellation?.hasReceipt && (
        <CancellationReceiptButton invoice={invoice} />
      )}
      {mayCancel && hasFormerIssuer && <FormerIssuerNotice invoice={invoice} />}
      {canCancel && content.kind === 'global' && (
        <Text variant="caption" color="secondary">
          {t('invoices.detail.globalHint')}
        </Text>
      )}
      {canCancel && (
        <Button
          variant="danger"
          label={t(`invoices.kinds.${getKindKey(content)}.cancel`)}
          onPress={openReasons}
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
  const { invoiceId } = useScreenParams<'InvoiceDetail'>();
  return (
    <DocumentLoader
      collection="invoices"
      id={invoiceId}
      title={t('invoices.invoice')}
      missingState={<UnreadableInvoice invoiceId={invoiceId} />}
    >
      {(invoice) => <InvoiceDetail key={invoice.id} invoice={invoice} />}
    </DocumentLoader>
  );
}

import {
  formatInvoiceNumber,
  formatMoney,
  sumReturnLines,
  type InvoicedReturn,
  type StoreDocument,
} from '@marchante/domain';
import { StackActions, useNavigation } from '@react-navigation/native';

import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { Column } from '@/components/atoms/Stack';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { useCreditNotes } from '@/hooks/invoices/useCreditNotes';
import { useInvoiceText } from '@/hooks/invoices/useInvoiceText';
import { useFeature } from '@/hooks/useAccess';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';

interface UncreditedReturnsProps {
  invoice: StoreDocument<'invoices'>;
  /** Limits the list to one sale's. */
  saleId?: string;
}

/** The returns and voids that an invoice still declares, each with the offer of its credit note. */
export function UncreditedReturns({ invoice, saleId }: UncreditedReturnsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation } = useFeedback();
  const { formatDayAndTime } = useFormat();
  const { getReceiverName } = useInvoiceText();
  const { isIncluded, runOrOpenPlan } = useFeature('invoicing');
  const { uncreditedReturns, canCredit, requestCreditNote } = useCreditNotes(invoice);
  const saleReturns = uncreditedReturns.filter((entry) => !saleId || entry.saleId === saleId);

  const credit = useAction(async (saleReturn: InvoicedReturn) => {
    const isConfirmed = await askConfirmation({
      title: t('invoices.creditNote.confirmTitle'),
      message: t('invoices.creditNote.confirmMessage', {
        number: invoice.number && formatInvoiceNumber(invoice.number),
        receiver: getReceiverName(invoice),
      }),
      confirmLabel: t('invoices.stamp'),
    });
    if (!isConfirmed) return;
    const invoiceId = await requestCreditNote(saleReturn);
    navigation.dispatch(StackActions.push('InvoiceDetail', { invoiceId }));
  });

  if (invoice.status !== 'stamped' || saleReturns.length === 0) return null;
  return (
    <Section title={t('invoices.creditNote.missing')}>
      {saleReturns.map((saleReturn) => (
        <Column key={saleReturn.id} gap="sm">
          <RowGroup>
            <ListRow
              leading={<IconTile icon="keyboard-return" tone="warning" />}
              title={`${t(`invoices.creditNote.causes.${saleReturn.type}`)} · ${saleReturn.receiptNumber}`}
              subtitle={formatDayAndTime(saleReturn.createdAtMs)}
              value={formatMoney(-sumReturnLines(saleReturn.lines))}
            />
          </RowGroup>
          {canCredit && (
            <Button
              variant="secondary"
              icon={isIncluded ? 'file-undo-outline' : 'lock-outline'}
              label={t('invoices.creditNote.create')}
              onPress={() => runOrOpenPlan(() => credit.run(saleReturn))}
            />
          )}
        </Column>
      ))}
    </Section>
  );
}

import { isRelatedContent, type StoreDocument } from '@marchante/domain';

import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { useDocumentQuery } from '@/hooks/useDocumentQuery';
import { useTranslation } from '@/i18n/useTranslation';

import { InvoiceRow } from './InvoiceRow';

function InvoiceSection({ title, invoiceIds }: { title: string; invoiceIds: (string | null)[] }) {
  const { documents: invoices } = useDocumentQuery({
    collection: 'invoices',
    ids: invoiceIds.flatMap((id) => id ?? []),
  });
  if (invoices.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {invoices.map((invoice) => (
          <InvoiceRow key={invoice.id} invoice={invoice} />
        ))}
      </RowGroup>
    </Section>
  );
}

/** The documents that `invoice` refers to, and those that refer to it. */
export function RelatedInvoices({ invoice }: { invoice: StoreDocument<'invoices'> }) {
  const { t } = useTranslation();
  const { content, stamp } = invoice;
  const idsByRelation = {
    original: isRelatedContent(content) ? [content.invoiceId] : [],
    related: invoice.relatedIds,
    replaces: [invoice.replacedInvoiceId],
    replacedBy: [invoice.replacementInvoiceId],
    nextPart: [stamp && invoice.nextPartId],
  };
  return (Object.keys(idsByRelation) as (keyof typeof idsByRelation)[]).map((relation) => (
    <InvoiceSection
      key={relation}
      title={t(`invoices.detail.${relation}`)}
      invoiceIds={idsByRelation[relation]}
    />
  ));
}

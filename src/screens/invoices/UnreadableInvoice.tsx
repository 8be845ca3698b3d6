import { EmptyState } from '@/components/molecules/EmptyState';
import { ErrorState } from '@/components/molecules/ErrorState';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { useInvoiceKind } from '@/hooks/invoices/useInvoiceKind';
import { useTranslation } from '@/i18n/useTranslation';

const ICONS = {
  global: 'account-group-outline',
  named: 'file-account-outline',
  missing: 'file-hidden',
} as const;

/** Says why the member cannot open an invoice, and what to do instead. */
export function UnreadableInvoice({ invoiceId }: { invoiceId: string }) {
  const { t } = useTranslation();
  const { data, error, refetch } = useInvoiceKind(invoiceId);
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!data) return <SkeletonRows />;
  const existingCause = data.kind === 'global' ? 'global' : 'named';
  const cause = data.kind ? existingCause : 'missing';
  return (
    <EmptyState
      icon={ICONS[cause]}
      title={t(`invoices.unreadable.${cause}.title`)}
      message={t(`invoices.unreadable.${cause}.message`)}
    />
  );
}

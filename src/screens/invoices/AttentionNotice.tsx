import { needsAttention } from '@marchante/domain';

import { Notice } from '@/components/molecules/Notice';
import { useDocuments } from '@/hooks/useDocuments';
import { useTranslation } from '@/i18n/useTranslation';

/** Counts the invoices that wait for a member, since an old one is far down the list. */
export function AttentionNotice({ onShow }: { onShow(): void }) {
  const { t } = useTranslation();
  const count = useDocuments('invoices').filter(needsAttention).length;
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      message={t('invoices.list.attention', { count })}
      action={{ label: t('invoices.list.showPending'), onPress: onShow }}
    />
  );
}

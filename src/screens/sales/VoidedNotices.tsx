import { Notice } from '@/components/molecules/Notice';
import { useTranslation } from '@/i18n/useTranslation';

import type { SaleProps } from './SaleLoader';
import { CreditNoteOffer } from '../invoices/CreditNoteOffer';

export function VoidedNotices({ sale }: SaleProps) {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        tone="danger"
        icon="cancel"
        title={t('sales.detail.voidedTitle')}
        message={t('sales.detail.voidedMessage')}
      />
      <CreditNoteOffer sale={sale} />
    </>
  );
}

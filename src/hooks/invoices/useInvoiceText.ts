import {
  formatInvoiceNumber,
  isRelatedContent,
  type Invoice,
  type InvoiceContent,
  type InvoiceError,
  type InvoicePeriod,
} from '@marchante/domain';

import { translateErrorCode } from '@/i18n/errorMessages';
import { useTranslation } from '@/i18n/useTranslation';

import { useFormat } from '../useFormat';

/** The texts call both a named and a global one an invoice. */
export const getKindKey = (content: InvoiceContent) =>
  isRelatedContent(content) ? content.kind : 'invoice';

export function useInvoiceText() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();

  /** `9 ene 2027`, or `1 dic – 31 dic 2026`. */
  const formatPeriod = ({ startDate, endDate }: InvoicePeriod) =>
    startDate === endDate
      ? formatDate(endDate)
      : `${formatDate(startDate, t('common.dayPattern'))} – ${formatDate(endDate)}`;

  return {
    formatPeriod,
    getTitle({ content, number }: Invoice) {
      const kindName = t(`invoices.kinds.${getKindKey(content)}.name`);
      return number ? `${kindName} ${formatInvoiceNumber(number)}` : kindName;
    },
    getReceiverName({ content, nextPartId }: Invoice) {
      if (content.kind !== 'global') return content.receiver.legalName;
      return content.partNumber > 1 || nextPartId
        ? t('invoices.globalPart', { number: content.partNumber })
        : t('invoices.globalInvoice');
    },
    /** The provider's text is shown verbatim. */
    getErrorText: (error: InvoiceError) =>
      'providerMessage' in error
        ? error.providerMessage
        : translateErrorCode(t, error.code, { parameters: error.parameters }),
  };
}

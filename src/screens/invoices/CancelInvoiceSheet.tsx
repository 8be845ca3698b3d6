import {
  getCancellationReasons,
  type CancellationReason,
  type StoreDocument,
} from '@marchante/domain';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { SelectionMark } from '@/components/atoms/SelectionMark';
import { Touchable } from '@/components/atoms/Touchable';
import { ListRow } from '@/components/molecules/ListRow';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Sheet } from '@/components/organisms/Sheet';
import { useInvoiceActions } from '@/hooks/invoices/useInvoiceActions';
import { getKindKey } from '@/hooks/invoices/useInvoiceText';
import { useAction } from '@/hooks/useAction';
import { useTranslation } from '@/i18n/useTranslation';

interface CancelInvoiceSheetProps {
  invoice: StoreDocument<'invoices'>;
  /** Reason 01 starts with the replacement invoice. */
  onReplace(): void;
  onClose(): void;
}

export function CancelInvoiceSheet({ invoice, onReplace, onClose }: CancelInvoiceSheetProps) {
  const { t } = useTranslation();
  const { requestCancellation } = useInvoiceActions(invoice);
  const [selectedReason, setSelectedReason] = useState<CancellationReason>();
  const needsReplacement = selectedReason === '01' && !invoice.replacementInvoiceId;

  const confirm = useAction(async (reason: CancellationReason) => {
    if (needsReplacement) onReplace();
    else await requestCancellation(reason);
    onClose();
  }, 'inline');

  const title = t(`invoices.kinds.${getKindKey(invoice.content)}.cancel`);
  if (invoice.relatedIds.length > 0) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Notice tone="warning" message={t('errors.invoice_has_related_documents')} />
        <Button variant="secondary" size="large" label={t('common.close')} onPress={onClose} />
      </Sheet>
    );
  }

  return (
    <Sheet title={title} subtitle={t('invoices.cancellation.subtitle')} onClose={onClose}>
      <RowGroup>
        {getCancellationReasons(invoice).map((reason) => {
          const isSelected = reason === selectedReason;
          return (
            <Touchable
              key={reason}
              role="radio"
              aria-checked={isSelected}
              onPress={() => setSelectedReason(reason)}
            >
              <ListRow
                leading={<SelectionMark type="radio" isSelected={isSelected} />}
                title={t(`invoices.cancellation.reasons.${reason}`)}
                subtitle={t('invoices.cancellation.reasonKey', { reason })}
              />
            </Touchable>
          );
        })}
      </RowGroup>
      {confirm.errorMessage ? <Notice tone="danger" message={confirm.errorMessage} /> : null}
      <Button
        variant={needsReplacement ? 'primary' : 'danger'}
        size="large"
        label={t(`invoices.cancellation.${needsReplacement ? 'replace' : 'confirm'}`)}
        disabled={!selectedReason}
        isLoading={confirm.isRunning}
        onPress={() => selectedReason && confirm.run(selectedReason)}
      />
    </Sheet>
  );
}

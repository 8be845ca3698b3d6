import {
  formatMoney,
  formatShortMoney,
  getLikelyTenders,
  type Cents,
  type StoreDocument,
} from '@marchante/domain';

import { PresetKeys } from '@/components/molecules/PresetKeys';
import { AmountSheet } from '@/components/organisms/KeypadSheet';
import { useCustomerActions } from '@/hooks/customers/useCustomerActions';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from '@/i18n/useTranslation';

interface CreditLimitSheetProps {
  title: string;
  customer: StoreDocument<'customers'>;
  /** The smallest limit that lets the payment through. */
  requiredCents: Cents;
  onClose(): void;
}

export function CreditLimitSheet({
  title,
  customer,
  requiredCents,
  onClose,
}: CreditLimitSheetProps) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { setCreditLimit } = useCustomerActions();
  const saving = useAction(async (limitCents: Cents) => {
    await setCreditLimit(customer.id, limitCents);
    onClose();
    showToast({ message: t('payment.credit.limitSaved', { amount: formatMoney(limitCents) }) });
  });
  const limits = [requiredCents, ...getLikelyTenders(requiredCents)];
  return (
    <AmountSheet
      title={title}
      subtitle={t('payment.credit.requiredLimit', {
        name: customer.name,
        amount: formatMoney(requiredCents),
      })}
      confirmLabel={t('payment.credit.saveLimit')}
      isLoading={saving.isRunning}
      onConfirm={saving.run}
      onClose={onClose}
    >
      <PresetKeys
        choices={limits.map((value) => ({ label: formatShortMoney(value), value }))}
        onSelect={saving.run}
      />
    </AmountSheet>
  );
}

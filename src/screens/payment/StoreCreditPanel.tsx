import { formatMoney, type Cents } from '@marchante/domain';

import { Notice } from '@/components/molecules/Notice';
import { ValueRow } from '@/components/molecules/ValueRow';
import type { PaymentAccount } from '@/hooks/payment/usePaymentAccount';
import { useTranslation } from '@/i18n/useTranslation';

import { AccountCard, MissingCustomer } from './AccountCard';

/** Tells the cashier about store credit that the customer may not mention. */
export function StoreCreditNotice({ account, onUse }: { account: PaymentAccount; onUse(): void }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="success"
      icon="wallet-outline"
      message={t('payment.storeCredit.has', {
        name: account.customer.name,
        amount: formatMoney(account.storeCreditCents),
      })}
      action={{ label: t('payment.storeCredit.use'), onPress: onUse }}
    />
  );
}

interface StoreCreditPanelProps {
  account: PaymentAccount | undefined;
  dueCents: Cents;
  onChooseCustomer?(): void;
}

export function StoreCreditPanel({ account, dueCents, onChooseCustomer }: StoreCreditPanelProps) {
  const { t } = useTranslation();
  if (!account)
    return (
      <MissingCustomer
        question={t('payment.storeCredit.needsCustomer')}
        onChooseCustomer={onChooseCustomer}
      />
    );

  const { customer, storeCreditCents } = account;
  const usedCents = Math.min(dueCents, storeCreditCents);
  return (
    <>
      <AccountCard name={customer.name} onChooseCustomer={onChooseCustomer}>
        <ValueRow
          label={t('common.paymentMethods.store_credit')}
          value={formatMoney(storeCreditCents)}
        />
        <ValueRow label={t('payment.storeCredit.used')} value={formatMoney(usedCents)} />
        <ValueRow
          isTotal
          label={t('payment.storeCredit.left')}
          value={formatMoney(storeCreditCents - usedCents)}
        />
      </AccountCard>
      {storeCreditCents === 0 && <Notice tone="warning" message={t('payment.storeCredit.none')} />}
    </>
  );
}

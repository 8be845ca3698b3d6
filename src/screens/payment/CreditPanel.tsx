import { formatMoney, toCents, type Cents } from '@marchante/domain';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { Notice } from '@/components/molecules/Notice';
import { ValueRow } from '@/components/molecules/ValueRow';
import type { PaymentAccount } from '@/hooks/payment/usePaymentAccount';
import { usePermission } from '@/hooks/useAccess';
import { useTranslation } from '@/i18n/useTranslation';

import { AccountCard, MissingCustomer } from './AccountCard';
import { CreditLimitSheet } from './CreditLimitSheet';

interface CreditPanelProps {
  account: PaymentAccount | undefined;
  dueCents: Cents;
  onChooseCustomer?(): void;
  /** Puts `amountCents` on credit and leaves the rest to another method. */
  onSplit?(amountCents: Cents): void;
}

export function CreditPanel({ account, dueCents, onChooseCustomer, onSplit }: CreditPanelProps) {
  const { t } = useTranslation();
  if (!account)
    return (
      <MissingCustomer
        question={t('payment.credit.needsCustomer')}
        onChooseCustomer={onChooseCustomer}
      />
    );

  const { customer, balanceCents, availableCents } = account;
  const isOverLimit = dueCents > availableCents;
  return (
    <>
      <AccountCard name={customer.name} onChooseCustomer={onChooseCustomer}>
        <ValueRow
          label={t('payment.credit.limit')}
          value={formatMoney(customer.creditLimitCents)}
        />
        <ValueRow
          label={t(balanceCents < 0 ? 'customers.balance.inFavor' : 'payment.credit.balance')}
          value={formatMoney(Math.abs(balanceCents))}
        />
        <ValueRow
          isTotal
          label={t('payment.credit.available')}
          value={formatMoney(availableCents)}
          valueColor={isOverLimit ? 'danger' : 'success'}
        />
      </AccountCard>
      {isOverLimit && <BlockedCredit account={account} dueCents={dueCents} onSplit={onSplit} />}
    </>
  );
}

/** The options for a payment over the limit: the owner raises it, or another method pays a part. */
function BlockedCredit({
  account: { customer, balanceCents, availableCents },
  dueCents,
  onSplit,
}: Pick<CreditPanelProps, 'dueCents' | 'onSplit'> & { account: PaymentAccount }) {
  const { t } = useTranslation();
  const maySetLimit = usePermission('manageStore');
  const [isLimitSheetOpen, setIsLimitSheetOpen] = useState(false);
  const hasLimit = customer.creditLimitCents > 0;
  const amount = formatMoney(availableCents);
  const limitAction = t(hasLimit ? 'payment.credit.raiseLimit' : 'payment.credit.setLimit');
  return (
    <>
      <Notice
        tone="danger"
        title={t(hasLimit ? 'payment.credit.overLimitTitle' : 'customers.balance.noLimit')}
        message={[
          t('payment.credit.overLimit', { amount }),
          !maySetLimit && t('payment.credit.askOwner'),
        ]
          .filter(Boolean)
          .join(' ')}
      />
      {maySetLimit && (
        <Button variant="secondary" label={limitAction} onPress={() => setIsLimitSheetOpen(true)} />
      )}
      {availableCents > 0 && onSplit && (
        <Button
          variant="secondary"
          label={t('payment.credit.useAvailable', { amount })}
          onPress={() => onSplit(availableCents)}
        />
      )}
      {isLimitSheetOpen && (
        <CreditLimitSheet
          title={limitAction}
          customer={customer}
          requiredCents={toCents(balanceCents + dueCents)}
          onClose={() => setIsLimitSheetOpen(false)}
        />
      )}
    </>
  );
}

import { formatMoney, type Cents } from '@marchante/domain';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Divider } from '@/components/atoms/Divider';
import { Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { EmptyState } from '@/components/molecules/EmptyState';
import { Notice } from '@/components/molecules/Notice';
import { ValueRow } from '@/components/molecules/ValueRow';
import { useCartCredit } from '@/hooks/payment/useCartCredit';

interface CreditPanelProps {
  dueCents: Cents;
  onChooseCustomer(): void;
  /** Puts `amountCents` on credit and leaves the rest to another method. */
  onSplit?(amountCents: Cents): void;
}

export function CreditPanel({ dueCents, onChooseCustomer, onSplit }: CreditPanelProps) {
  const { t } = useTranslation();
  const credit = useCartCredit();
  if (!credit)
    return (
      <EmptyState icon="account-search-outline" title={t('payment.credit.needsCustomer')}>
        <Button
          variant="secondary"
          label={t('payment.credit.chooseCustomer')}
          onPress={onChooseCustomer}
        />
      </EmptyState>
    );

  const { customer, balanceCents, availableCents } = credit;
  const amount = formatMoney(availableCents);
  const isOverLimit = dueCents > availableCents;
  return (
    <>
      <Card>
        <Row>
          <Text variant="bodyStrong" numberOfLines={2} fill>
            {customer.name}
          </Text>
          <Badge
            tone="accent"
            label={t('payment.credit.changeCustomer')}
            onPress={onChooseCustomer}
          />
        </Row>
        <Divider isDashed />
        <ValueRow
          label={t('payment.credit.limit')}
          value={formatMoney(customer.creditLimitCents)}
        />
        <ValueRow label={t('payment.credit.balance')} value={formatMoney(balanceCents)} />
        <ValueRow
          isTotal
          label={t('payment.credit.available')}
          value={amount}
          valueColor={isOverLimit ? 'danger' : 'success'}
        />
      </Card>
      {isOverLimit && (
        <Notice
          tone="danger"
          title={t('payment.credit.overLimitTitle')}
          message={t('payment.credit.overLimit', { amount })}
        />
      )}
      {isOverLimit && availableCents > 0 && onSplit && (
        <Button
          variant="secondary"
          label={t('payment.credit.useAvailable', { amount })}
          onPress={() => onSplit(availableCents)}
        />
      )}
    </>
  );
}

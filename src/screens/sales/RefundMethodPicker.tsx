import {
  formatMoney,
  listCentsByMethod,
  sumAccountMethods,
  type CentsByMethod,
  type PaymentMethod,
} from '@marchante/domain';

import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Chip } from '@/components/atoms/Chip';
import { DashedDivider } from '@/components/atoms/DashedDivider';
import { Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Section } from '@/components/molecules/Section';
import { ValueRow } from '@/components/molecules/ValueRow';
import { describeBalance } from '@/hooks/customers/movementLabel';
import type { PaymentAccount } from '@/hooks/payment/usePaymentAccount';
import { useTranslation } from '@/i18n/useTranslation';

import { getRefundLabel } from './refundText';

interface RefundMethodPickerProps {
  methods: readonly PaymentMethod[];
  method: PaymentMethod;
  refunds: CentsByMethod;
  /** Whose balance the refund changes. */
  account: PaymentAccount | undefined;
  onChangeMethod(method: PaymentMethod): void;
  /** Absent when the refunded sale has its own customer. */
  onChooseCustomer?(): void;
}

/** Chooses the refund method, and shows how the refund is split when a debt or a method's limit takes a part. */
export function RefundMethodPicker({
  methods,
  method,
  refunds,
  account,
  onChangeMethod,
  onChooseCustomer,
}: RefundMethodPickerProps) {
  const { t } = useTranslation();
  const parts = listCentsByMethod(refunds);
  const hasChoice = methods.length > 1 && parts.some((part) => part.method !== 'credit');
  const accountCents = sumAccountMethods(refunds);
  const hints = [
    refunds.credit && t('sales.return.debtFirstHint'),
    (refunds.card ?? refunds.transfer ?? refunds.terminal_clip) && t('sales.return.externalHint'),
  ].filter(Boolean);

  return (
    <Section title={t('sales.return.method')}>
      {hasChoice && (
        <Row wrap gap="md">
          {methods.map((choice) => (
            <Chip
              key={choice}
              label={t(`common.paymentMethods.${choice}`)}
              isSelected={choice === method}
              onPress={() => onChangeMethod(choice)}
            />
          ))}
        </Row>
      )}
      <Card>
        {parts.map((part) => (
          <ValueRow
            key={part.method}
            label={getRefundLabel(t, part.method)}
            value={formatMoney(part.amountCents)}
          />
        ))}
        {account && accountCents > 0 && (
          <>
            <DashedDivider />
            <ValueRow
              label={account.customer.name}
              value={describeBalance(t, account.balanceCents - accountCents)}
            />
          </>
        )}
        {hints.length > 0 && (
          <Text variant="caption" color="secondary">
            {hints.join(' ')}
          </Text>
        )}
        {refunds.store_credit && onChooseCustomer && (
          <Button
            variant="secondary"
            icon="account-search-outline"
            label={t(account ? 'sales.return.changeCustomer' : 'sales.return.chooseCustomer')}
            onPress={onChooseCustomer}
          />
        )}
      </Card>
    </Section>
  );
}

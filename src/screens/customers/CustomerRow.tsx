import { formatMoney, formatPhoneNumber, type CustomerAccount } from '@marchante/domain';

import { Badge } from '@/components/atoms/Badge';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { useTranslation } from '@/i18n/useTranslation';

import { CustomerAvatar } from './CustomerAvatar';

interface CustomerRowProps {
  account: CustomerAccount;
  isSelected?: boolean;
  onPress(): void;
}

export function CustomerRow({ account, isSelected, onPress }: CustomerRowProps) {
  const { t } = useTranslation();
  const { customer, balanceCents } = account;
  const isOverLimit = customer.creditLimitCents > 0 && balanceCents > customer.creditLimitCents;
  const status = t(balanceCents > 0 ? 'customers.balance.owes' : 'customers.balance.inFavor');
  return (
    <ListRow
      title={customer.name}
      subtitle={customer.phoneNumber ? formatPhoneNumber(customer.phoneNumber) : undefined}
      leading={
        isSelected ? <IconTile icon="check" isRound /> : <CustomerAvatar name={customer.name} />
      }
      value={balanceCents === 0 ? undefined : formatMoney(Math.abs(balanceCents))}
      detail={balanceCents === 0 || isOverLimit ? undefined : status}
      trailing={isOverLimit && <Badge tone="danger" label={t('customers.balance.overLimit')} />}
      onPress={onPress}
    />
  );
}

import { OVERDUE_DAY_COUNT } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { Text } from '@/components/atoms/Text';
import { EmptyState } from '@/components/molecules/EmptyState';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import { useOverdueAccounts } from '@/hooks/today/useOverdueAccounts';
import { useTranslation } from '@/i18n/useTranslation';

import { CustomerRow } from '../customers/CustomerRow';

export function OverdueCustomersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accounts = useOverdueAccounts();
  const hint = t('today.overdue.hint', { dayCount: OVERDUE_DAY_COUNT });
  return (
    <Screen title={t('today.overdue.screenTitle')} layout="fill">
      <CardList
        items={accounts}
        getKey={({ customer }) => customer.id}
        header={accounts.length > 0 ? <Text color="secondary">{hint}</Text> : null}
        empty={<EmptyState icon="check" tone="success" title={t('today.overdue.emptyTitle')} />}
        renderRow={(account) => (
          <CustomerRow
            account={account}
            onPress={() =>
              navigation.navigate('CustomerDetail', { customerId: account.customer.id })
            }
          />
        )}
      />
    </Screen>
  );
}

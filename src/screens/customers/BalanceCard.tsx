import { formatMoney, type Cents, type StoreDocument } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { Badge } from '@/components/atoms/Badge';
import { Card } from '@/components/atoms/Card';
import { ProgressBar } from '@/components/atoms/ProgressBar';
import { Column, Row } from '@/components/atoms/Stack';
import { Text, type ContentColor } from '@/components/atoms/Text';
import { useFeature, usePermission } from '@/hooks/useAccess';
import { useDocument } from '@/hooks/useDocuments';
import { useTranslation } from '@/i18n/useTranslation';

const WARNING_USAGE_RATIO = 0.6;
const DANGER_USAGE_RATIO = 0.9;

function getUsageColor(ratio: number): ContentColor {
  if (ratio >= DANGER_USAGE_RATIO) return 'danger';
  return ratio >= WARNING_USAGE_RATIO ? 'warning' : 'success';
}

function getBalanceStatus(balanceCents: Cents) {
  if (balanceCents === 0) return 'settled';
  return balanceCents > 0 ? 'owes' : 'inFavor';
}

interface BalanceCardProps {
  customer: StoreDocument<'customers'>;
  balanceCents: Cents;
}

export function BalanceCard({ customer, balanceCents }: BalanceCardProps) {
  const { t } = useTranslation();
  const hasPriceLists = useFeature('priceLists').isIncluded;
  const hasCredit = useFeature('credit').isIncluded && customer.creditLimitCents > 0;
  const priceList = useDocument('priceLists', hasPriceLists ? customer.priceListId : null);
  const status = t(`customers.balance.${getBalanceStatus(balanceCents)}`);
  const amount = formatMoney(Math.abs(balanceCents));
  return (
    <Card>
      <Column gap="none">
        <Row justify="space-between">
          <Text variant="overline" color="secondary">
            {status}
          </Text>
          {priceList && (
            <Badge
              isSingleLine
              tone="accent"
              label={t('customers.balance.priceList', { name: priceList.name })}
            />
          )}
        </Row>
        <Text
          variant="display"
          color={balanceCents < 0 ? 'success' : 'default'}
          aria-label={`${status}: ${amount}`}
        >
          {amount}
        </Text>
      </Column>
      {hasCredit ? (
        <CreditUsage limitCents={customer.creditLimitCents} balanceCents={balanceCents} />
      ) : (
        <NoCreditRow customerId={customer.id} />
      )}
    </Card>
  );
}

function CreditUsage({ limitCents, balanceCents }: { limitCents: Cents; balanceCents: Cents }) {
  const { t } = useTranslation();
  const ratio = balanceCents / limitCents;
  const isOverLimit = balanceCents > limitCents;
  return (
    <>
      <ProgressBar
        ratio={ratio}
        color={getUsageColor(ratio)}
        label={t('customers.balance.usage')}
      />
      <Row justify="space-between" wrap>
        <Text variant="caption" color={isOverLimit ? 'danger' : 'secondary'}>
          {t(isOverLimit ? 'customers.balance.exceeded' : 'customers.balance.available', {
            amount: formatMoney(Math.abs(limitCents - balanceCents)),
          })}
        </Text>
        <Text variant="caption" color="secondary">
          {t('customers.balance.limit', { amount: formatMoney(limitCents) })}
        </Text>
      </Row>
    </>
  );
}

function NoCreditRow({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canSetLimit = usePermission('manageStore');
  const credit = useFeature('credit');
  return (
    <Row>
      <Text variant="caption" color="secondary" fill>
        {t('customers.balance.noLimit')}
      </Text>
      {canSetLimit && (
        <Badge
          tone="accent"
          icon={credit.isIncluded ? 'notebook-outline' : 'lock-outline'}
          label={t('customers.balance.setLimit')}
          onPress={() =>
            credit.runOrOpenPlan(() => navigation.navigate('CustomerEditor', { customerId }))
          }
        />
      )}
    </Row>
  );
}

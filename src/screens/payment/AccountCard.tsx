import type { ReactNode } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { DashedDivider } from '@/components/atoms/DashedDivider';
import { Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { EmptyState } from '@/components/molecules/EmptyState';
import { useTranslation } from '@/i18n/useTranslation';

interface CustomerChoiceProps {
  onChooseCustomer?(): void;
}

/** Asks `question` in place of a payment that needs a customer. */
export function MissingCustomer({
  question,
  onChooseCustomer,
}: CustomerChoiceProps & { question: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon="account-search-outline" title={question}>
      {onChooseCustomer && (
        <Button
          variant="secondary"
          label={t('payment.credit.chooseCustomer')}
          onPress={onChooseCustomer}
        />
      )}
    </EmptyState>
  );
}

/** A customer's name above the figures of their account. */
export function AccountCard({
  name,
  onChooseCustomer,
  children,
}: CustomerChoiceProps & { name: string; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <Text variant="bodyStrong" numberOfLines={2} fill>
          {name}
        </Text>
        {onChooseCustomer && (
          <Badge
            tone="accent"
            label={t('payment.credit.changeCustomer')}
            onPress={onChooseCustomer}
          />
        )}
      </Row>
      <DashedDivider />
      {children}
    </Card>
  );
}

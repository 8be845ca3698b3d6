import type { CartExchange, ErrorCode } from '@marchante/domain';

import { Button } from '@/components/atoms/Button';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ErrorState } from '@/components/molecules/ErrorState';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { Screen } from '@/components/templates/Screen';
import { useExchangeRemoval } from '@/hooks/checkout/useExchangeRemoval';
import { useDocumentQuery } from '@/hooks/useDocumentQuery';
import { translateErrorCode } from '@/i18n/errorMessages';
import { useTranslation } from '@/i18n/useTranslation';

/** Stops an exchange before any money is taken. It downloads a sale that has left the phone's history. */
export function BlockedExchange({
  exchange,
  errorCode,
}: {
  exchange: CartExchange;
  errorCode: ErrorCode;
}) {
  const { t } = useTranslation();
  const removeExchange = useExchangeRemoval();
  const { isLoading, error, retry } = useDocumentQuery({
    collection: 'sales',
    ids: [exchange.saleId],
  });

  function renderCause() {
    if (isLoading) return <SkeletonRows />;
    if (error) return <ErrorState error={error} onRetry={retry} />;
    return (
      <EmptyState
        icon="swap-horizontal"
        tone="warning"
        title={t('payment.exchange.blocked', { receiptNumber: exchange.receiptNumber })}
        message={
          errorCode === 'return_over_quantity'
            ? t('payment.exchange.alreadyReturned')
            : translateErrorCode(t, errorCode)
        }
      />
    );
  }

  return (
    <Screen
      title={t('payment.title')}
      footer={
        <Button
          variant="secondary"
          label={t('payment.exchange.remove')}
          onPress={() => removeExchange(exchange)}
        />
      }
    >
      {renderCause()}
    </Screen>
  );
}

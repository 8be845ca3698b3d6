import { getErrorMessage } from '@/i18n/errorMessages';
import { useTranslation } from '@/i18n/useTranslation';

import { EmptyState } from './EmptyState';
import { Button } from '../atoms/Button';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={getErrorMessage(t, error)}
    >
      <Button variant="secondary" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

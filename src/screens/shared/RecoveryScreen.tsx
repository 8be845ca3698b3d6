import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/atoms/Button';
import { Column } from '@/components/atoms/Stack';
import { EmptyState } from '@/components/molecules/EmptyState';
import { useTranslation } from '@/i18n/useTranslation';
import { usePalette } from '@/theme/themes';

/** Replaces the app after a render error. The cart and the outbox live outside React, so they survive it. */
export function RecoveryScreen({ resetErrorBoundary }: Pick<FallbackProps, 'resetErrorBoundary'>) {
  const { t } = useTranslation();
  return (
    <Column fill style={{ backgroundColor: usePalette().background }}>
      <EmptyState
        icon="lifebuoy"
        tone="warning"
        title={t('common.recovery.title')}
        message={t('common.recovery.message')}
      >
        <Button label={t('common.recovery.action')} onPress={resetErrorBoundary} />
      </EmptyState>
    </Column>
  );
}

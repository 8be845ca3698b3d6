import type { StoreDocument } from '@marchante/domain';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/molecules/EmptyState';
import { Screen } from '@/components/templates/Screen';
import { useDocument } from '@/hooks/useDocuments';

export interface ShiftProps {
  shift: StoreDocument<'shifts'>;
}

/** Shows `component` once the phone holds the shift, and the missing state until then. */
export function ShiftLoader({
  shiftId,
  component: Component,
}: {
  shiftId: string;
  component: ComponentType<ShiftProps>;
}) {
  const { t } = useTranslation();
  const shift = useDocument('shifts', shiftId);
  if (shift) return <Component shift={shift} />;
  return (
    <Screen title={t('shifts.close')}>
      <EmptyState
        icon="cash-register"
        title={t('shifts.missingTitle')}
        message={t('shifts.missingMessage')}
      />
    </Screen>
  );
}

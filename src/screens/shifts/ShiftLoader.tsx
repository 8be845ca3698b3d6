import type { StoreDocument } from '@marchante/domain';
import type { ComponentType } from 'react';

import { useTranslation } from '@/i18n/useTranslation';

import { DocumentLoader } from '../shared/DocumentLoader';

export interface ShiftProps {
  shift: StoreDocument<'shifts'>;
}

/** Shows `component` once the shift is available, and the loading, error or missing state until then. */
export function ShiftLoader({
  shiftId,
  component: Component,
}: {
  shiftId: string;
  component: ComponentType<ShiftProps>;
}) {
  const { t } = useTranslation();
  return (
    <DocumentLoader
      collection="shifts"
      id={shiftId}
      title={t('shifts.close')}
      missingState={{
        icon: 'cash-register',
        title: t('shifts.missingTitle'),
        message: t('shifts.missingMessage'),
      }}
    >
      {(shift) => <Component shift={shift} />}
    </DocumentLoader>
  );
}

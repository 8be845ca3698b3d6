import type { Cents } from '@marchante/domain';

import { AmountSheet } from '@/components/organisms/KeypadSheet';
import { useShiftActions } from '@/hooks/shifts/useShiftActions';
import { useAction } from '@/hooks/useAction';
import { useTranslation } from '@/i18n/useTranslation';

/** Asks for the starting cash and opens the member's shift on this phone. */
export function OpenShiftSheet({
  onOpened,
  onClose,
}: {
  onOpened(shiftId: string): void;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const { openShift } = useShiftActions();
  const opening = useAction(async (openingCashCents: Cents) =>
    onOpened(await openShift(openingCashCents)),
  );
  return (
    <AmountSheet
      allowsZero
      title={t('common.openShift.title')}
      subtitle={t('common.openShift.hint')}
      confirmLabel={t('common.openShift.confirm')}
      isLoading={opening.isRunning}
      onConfirm={opening.run}
      onClose={onClose}
    />
  );
}

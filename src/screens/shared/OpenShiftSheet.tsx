import type { Cents } from '@marchante/domain';
import { useTranslation } from 'react-i18next';

import { AmountSheet } from '@/components/organisms/KeypadSheet';
import { useWorkspace } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';

/** Asks for the starting cash and opens the member's shift on this phone. */
export function OpenShiftSheet({
  onOpened,
  onClose,
}: {
  onOpened(shiftId: string): void;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const openShift = useAction(async (openingCashCents: Cents) => {
    const { entityId } = await workspace.submit(
      'shift.create',
      workspace.services.device.createId(),
      { openingCashCents },
    );
    onOpened(entityId);
  });
  return (
    <AmountSheet
      allowsZero
      title={t('common.openShift.title')}
      subtitle={t('common.openShift.hint')}
      confirmLabel={t('common.openShift.confirm')}
      isLoading={openShift.isRunning}
      onConfirm={openShift.run}
      onClose={onClose}
    />
  );
}

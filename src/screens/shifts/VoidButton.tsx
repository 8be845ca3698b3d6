import type { VoidTarget } from '@marchante/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { useVoidShiftId } from '@/hooks/shifts/useVoidShiftId';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';

import { OpenShiftSheet } from '../shared/OpenShiftSheet';

interface VoidButtonProps {
  target: VoidTarget;
  refundsCash: boolean;
  label: string;
  confirmationTitle: string;
  /** The confirmation's paragraphs. The source of a cash refund follows them. */
  consequences: string[];
  /** `shiftId` is the shift that pays the refund. */
  onVoid(shiftId: string | null): Promise<void>;
}

/** Confirms the void of a sale or a customer payment, and opens a shift first when a cash refund has none. */
export function VoidButton({
  target,
  refundsCash,
  label,
  confirmationTitle,
  consequences,
  onVoid,
}: VoidButtonProps) {
  const { t } = useTranslation();
  const { askConfirmation } = useFeedback();
  const getPayingShiftId = useVoidShiftId(target);
  const [isOpeningShift, setIsOpeningShift] = useState(false);

  const voiding = useAction(async (shiftId: string | null) => {
    setIsOpeningShift(false);
    await onVoid(shiftId);
  });

  function describeCashSource(shiftId: string | null): string {
    if (!shiftId) return t('sales.void.needsShift');
    return t(shiftId === target.shiftId ? 'sales.void.fromSaleShift' : 'sales.void.fromOwnShift');
  }

  async function confirmVoid(): Promise<void> {
    const shiftId = getPayingShiftId();
    const paragraphs = refundsCash ? [...consequences, describeCashSource(shiftId)] : consequences;
    const isConfirmed = await askConfirmation({
      title: confirmationTitle,
      message: paragraphs.join('\n\n'),
      confirmLabel: t('sales.void.confirm'),
      cancelLabel: t('sales.void.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (refundsCash && !shiftId) setIsOpeningShift(true);
    else await voiding.run(shiftId);
  }

  return (
    <>
      <Button
        variant="danger"
        icon="cancel"
        label={label}
        isLoading={voiding.isRunning}
        onPress={confirmVoid}
      />
      {isOpeningShift && (
        <OpenShiftSheet onOpened={voiding.run} onClose={() => setIsOpeningShift(false)} />
      )}
    </>
  );
}

import { getVoidShiftId, type VoidTarget } from '@marchante/domain';

import { Button } from '@/components/atoms/Button';
import { useWorkspace } from '@/hooks/appContext';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from '@/i18n/useTranslation';

import { usePayingShift } from './usePayingShift';

interface VoidButtonProps {
  target: VoidTarget;
  /** The cash that the void hands back. */
  cashCents: number;
  label: string;
  confirmationTitle: string;
  /** The confirmation's paragraphs. The source of a cash refund follows them. */
  consequences: string[];
  /** `shiftId` is the shift that pays the refund. */
  onVoid(shiftId: string | null): Promise<void>;
}

/** Confirms the void of a sale or a customer payment. The target's shift pays it while that is open. */
export function VoidButton({
  target,
  cashCents,
  label,
  confirmationTitle,
  consequences,
  onVoid,
}: VoidButtonProps) {
  const { t } = useTranslation();
  const { askConfirmation } = useFeedback();
  const { choosePayingShift, payingShiftSheet } = usePayingShift();
  const { documents } = useWorkspace();
  const voiding = useAction(onVoid);

  async function confirmVoid(): Promise<void> {
    const openShiftId = getVoidShiftId(target, null, documents) ?? undefined;
    const cashSource = t(openShiftId ? 'sales.void.fromSaleShift' : 'sales.void.fromOpenShift');
    const isConfirmed = await askConfirmation({
      title: confirmationTitle,
      message: (cashCents > 0 ? [...consequences, cashSource] : consequences).join('\n\n'),
      confirmLabel: t('sales.void.confirm'),
      cancelLabel: t('sales.void.keep'),
      isDestructive: true,
    });
    const payer = isConfirmed && (await choosePayingShift(cashCents, openShiftId));
    if (payer) await voiding.run(payer.shiftId);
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
      {payingShiftSheet}
    </>
  );
}

import {
  buildChargePayment,
  buildExactPayment,
  formatMoney,
  type Cents,
  type SalePayment,
} from '@marchante/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { MainFigure } from '@/components/molecules/MainFigure';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { Sheet } from '@/components/organisms/Sheet';
import { usePointCharge } from '@/hooks/terminals/usePointCharge';
import { useAction } from '@/hooks/useAction';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from '@/i18n/useTranslation';

import { ClipPayment } from './ClipPayment';
import { PointPayment } from './PointPayment';

/** How long the approval stays on screen before the payment is handed over. */
const APPROVAL_DISPLAY_MS = 900;

const BRANDS = [
  { value: 'point', label: 'Point' },
  { value: 'clip', label: 'Clip' },
] as const;

interface TerminalPaymentSheetProps {
  amountCents: Cents;
  /** The cart's sale id. */
  saleId: string;
  onPaid(payment: SalePayment): void;
  onClose(): void;
}

export function TerminalPaymentSheet({
  amountCents,
  saleId,
  onPaid,
  onClose,
}: TerminalPaymentSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const hasPoint = Boolean(useStoreProfile().terminal?.terminalId);
  const point = usePointCharge(saleId, amountCents);
  const { charge, state } = point;
  const [brand, setBrand] = useState<'point' | 'clip'>(hasPoint || charge ? 'point' : 'clip');

  const reportApproval = useEffectEvent(() => charge && onPaid(buildChargePayment(charge)));
  useEffect(() => {
    if (state.phase !== 'approved') return undefined;
    const timer = setTimeout(() => reportApproval(), APPROVAL_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [state.phase]);

  // A Point approval must not end the sale under another screen. A Clip reference waits for the cashier's return.
  const isClip = brand === 'clip' && state.phase === 'idle';
  const isPointCovered = !useIsFocused() && !isClip;
  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    if (isPointCovered) closeSheet();
  }, [isPointCovered]);

  const cancel = useAction(async () => {
    if (state.phase !== 'sending' && state.phase !== 'waiting') return onClose();
    try {
      const result = await point.cancelCharge();
      // The card can win the race, and then the sheet stays to show the result.
      if (result && result.status !== 'declined') return;
      if (result?.orderState !== 'closed')
        showToast({ message: t('terminals.point.cancelRequested') });
    } catch {
      showToast({ message: t('terminals.point.cancelFailed') });
    }
    onClose();
  });

  return (
    <Sheet isProtected title={t('terminals.sheetTitle')} onClose={cancel.run}>
      {state.phase === 'idle' && (
        <SegmentedControl choices={BRANDS} value={brand} onChange={setBrand} />
      )}
      <MainFigure value={formatMoney(charge?.amountCents ?? amountCents)} />
      {isClip ? (
        <ClipPayment
          onConfirm={(reference) =>
            onPaid(buildExactPayment('terminal_clip', amountCents, reference))
          }
        />
      ) : (
        <PointPayment
          point={point}
          isCancelling={cancel.isRunning}
          onCancel={cancel.run}
          onOpenSettings={() => {
            onClose();
            navigation.navigate('TerminalSettings');
          }}
        />
      )}
    </Sheet>
  );
}

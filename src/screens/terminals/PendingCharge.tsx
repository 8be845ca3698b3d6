import type { StoreDocument } from '@marchante/domain';

import { Button } from '@/components/atoms/Button';
import { useChargeRequests } from '@/hooks/terminals/useChargeRequests';
import { useAction } from '@/hooks/useAction';
import { useTranslation } from '@/i18n/useTranslation';

import { ChargeMessage } from './ChargeMessage';
import { TerminalCheck } from './TerminalCheck';

function WaitingCharge({ chargeId }: { chargeId: string }) {
  const { t } = useTranslation();
  const { cancelCharge } = useChargeRequests();
  const cancel = useAction(() => cancelCharge(chargeId));
  return (
    <>
      <ChargeMessage
        icon="credit-card-wireless-outline"
        tone="accent"
        title={t('terminals.point.waitingTitle')}
        message={t('terminals.point.waitingMessage')}
      />
      <Button
        variant="secondary"
        label={t('terminals.point.cancel')}
        isLoading={cancel.isRunning}
        onPress={cancel.run}
      />
    </>
  );
}

/** A charge with no result yet, and the way to end it. */
export function PendingCharge({ charge }: { charge: StoreDocument<'payments'> }) {
  return charge.orderState === 'needsCheck' ? (
    <TerminalCheck chargeId={charge.id} />
  ) : (
    <WaitingCharge chargeId={charge.id} />
  );
}

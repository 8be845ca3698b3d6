import { CHARGE_TIMEOUT_MS } from '@marchante/domain';

import { Button } from '@/components/atoms/Button';
import { ProgressBar } from '@/components/atoms/ProgressBar';
import { Row, Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Notice } from '@/components/molecules/Notice';
import type { PointCharge } from '@/hooks/terminals/usePointCharge';
import { usePermission } from '@/hooks/useAccess';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

import { ChargeMessage } from './ChargeMessage';
import { parseTerminalId } from './parseTerminalId';
import { TerminalCheck } from './TerminalCheck';

interface PointPaymentProps {
  point: PointCharge;
  isCancelling: boolean;
  onCancel(): void;
  onOpenSettings(): void;
}

function Countdown({ remainingMs }: { remainingMs: number }) {
  const { t } = useTranslation();
  const seconds = Math.floor(Math.min(remainingMs, CHARGE_TIMEOUT_MS) / 1000);
  return (
    <Row gap="md">
      <Column fill>
        <ProgressBar
          ratio={remainingMs / CHARGE_TIMEOUT_MS}
          label={t('terminals.point.timeLeft')}
        />
      </Column>
      <Text variant="bodyStrong" role="timer">
        {`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`}
      </Text>
    </Row>
  );
}

/** The state before a charge is sent. */
function PointStart({ point, onCancel, onOpenSettings }: PointPaymentProps) {
  const { t } = useTranslation();
  const terminalId = useStoreProfile().terminal?.terminalId;
  const isConnected = useSyncStatus((status) => status.isConnected);
  const canConfigure = usePermission('manageStore');

  if (!isConnected)
    return (
      <>
        <ChargeMessage
          icon="cloud-off-outline"
          tone="warning"
          title={t('common.requiresConnection')}
          message={t('terminals.point.offline')}
        />
        <Button variant="secondary" label={t('terminals.point.otherMethod')} onPress={onCancel} />
      </>
    );
  if (!terminalId)
    return (
      <>
        <ChargeMessage
          icon="link-variant-off"
          tone="neutral"
          title={t('terminals.point.missingTitle')}
          message={t(
            canConfigure ? 'terminals.point.missingOwner' : 'terminals.point.missingStaff',
          )}
        />
        {canConfigure && <Button label={t('terminals.point.configure')} onPress={onOpenSettings} />}
      </>
    );
  return (
    <>
      <ChargeMessage
        icon="contactless-payment"
        tone="accent"
        title={t('terminals.point.readyTitle')}
        message={t('terminals.point.readyMessage', parseTerminalId(terminalId))}
      />
      {point.send.errorMessage && <Notice tone="danger" message={point.send.errorMessage} />}
      <Button label={t('terminals.point.send')} onPress={point.send.run} />
    </>
  );
}

export function PointPayment(props: PointPaymentProps) {
  const { t } = useTranslation();
  const { point, isCancelling, onCancel } = props;
  const { state, charge, send, isUnreachable } = point;

  switch (state.phase) {
    case 'idle':
      return <PointStart {...props} />;
    case 'needsCheck':
      return charge && <TerminalCheck chargeId={charge.id} />;
    case 'approved':
      return (
        <ChargeMessage
          icon="check"
          tone="success"
          title={t('terminals.point.approvedTitle')}
          message={t('terminals.point.approvedMessage')}
        />
      );
    case 'declined':
      return (
        <>
          <ChargeMessage
            icon={state.reason === 'timeout' ? 'timer-off-outline' : 'credit-card-off-outline'}
            tone={state.reason === 'terminal_busy' ? 'warning' : 'danger'}
            title={t(`terminals.declines.${state.reason}.title`)}
            message={t(`terminals.declines.${state.reason}.message`)}
          />
          <Column gap="sm">
            <Button label={t('terminals.point.sendAgain')} onPress={send.run} />
            <Button
              variant="secondary"
              label={t('terminals.point.otherMethod')}
              onPress={onCancel}
            />
          </Column>
        </>
      );
    default:
      return (
        <>
          <ChargeMessage
            icon={state.phase === 'waiting' ? 'credit-card-wireless-outline' : 'send-outline'}
            tone="accent"
            title={t(`terminals.point.${state.phase}Title`)}
            message={t(`terminals.point.${state.phase}Message`)}
          />
          {state.phase === 'waiting' && <Countdown remainingMs={state.remainingMs} />}
          {isUnreachable && <Notice tone="warning" message={t('terminals.point.unreachable')} />}
          <Button
            variant="secondary"
            size="large"
            label={t('terminals.point.cancel')}
            isLoading={isCancelling || !charge}
            onPress={onCancel}
          />
        </>
      );
  }
}

import { Button } from '@/components/atoms/Button';
import { Column } from '@/components/atoms/Stack';
import { useChargeRequests } from '@/hooks/terminals/useChargeRequests';
import { useAction } from '@/hooks/useAction';
import { useTranslation } from '@/i18n/useTranslation';

import { ChargeMessage } from './ChargeMessage';

/** Asks for the result of a charge that only the terminal's screen shows. */
export function TerminalCheck({ chargeId }: { chargeId: string }) {
  const { t } = useTranslation();
  const { reportResult } = useChargeRequests();
  const report = useAction((isPaid: boolean) => reportResult(chargeId, isPaid));
  return (
    <>
      <ChargeMessage
        icon="eye-outline"
        tone="warning"
        title={t('terminals.check.title')}
        message={t('terminals.check.message')}
      />
      <Column gap="sm">
        <Button
          label={t('terminals.check.paid')}
          disabled={report.isRunning}
          onPress={() => report.run(true)}
        />
        <Button
          variant="secondary"
          label={t('terminals.check.notPaid')}
          disabled={report.isRunning}
          onPress={() => report.run(false)}
        />
      </Column>
    </>
  );
}

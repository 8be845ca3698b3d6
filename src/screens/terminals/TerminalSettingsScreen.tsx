import { getErrorCode } from '@marchante/domain';

import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { Screen } from '@/components/templates/Screen';
import { useTerminalAccount } from '@/hooks/terminals/useTerminalAccount';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

import { TerminalList } from './TerminalList';

export function TerminalSettingsScreen() {
  const { t } = useTranslation();
  const { showToast, askConfirmation } = useFeedback();
  const isConnected = useSyncStatus((status) => status.isConnected);
  const account = useTerminalAccount();
  const { terminal } = account;
  const isLinked =
    terminal !== null && getErrorCode(account.terminals.error) !== 'terminal_account_missing';

  const connect = useAction(async () => {
    if (!(await account.connectAccount()))
      showToast({ message: t('terminals.settings.notConnected') });
  });
  const disconnect = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('terminals.settings.disconnectTitle'),
      message: t('terminals.settings.disconnectMessage'),
      confirmLabel: t('terminals.settings.disconnectConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await account.disconnectAccount();
  });

  return (
    <Screen
      title={t('navigation.routes.TerminalSettings')}
      footer={
        !isLinked && (
          <Button
            label={t('terminals.settings.connect')}
            disabled={!isConnected}
            isLoading={connect.isRunning}
            onPress={connect.run}
          />
        )
      }
    >
      {!isConnected && (
        <Notice tone="warning" icon="cloud-off-outline" message={t('errors.offline')} />
      )}
      {isLinked ? (
        <>
          <Notice
            tone={terminal.terminalId ? 'success' : 'info'}
            title={t('terminals.settings.connected')}
            message={t(
              terminal.terminalId
                ? 'terminals.settings.ready'
                : 'terminals.settings.chooseTerminal',
            )}
          />
          <Section title={t('terminals.settings.terminals')}>
            <TerminalList account={account} />
          </Section>
        </>
      ) : (
        <EmptyState
          icon="contactless-payment"
          title={t(terminal ? 'terminals.settings.expiredTitle' : 'terminals.settings.introTitle')}
          message={t('terminals.settings.introMessage')}
        />
      )}
      <RowGroup>
        <ListRow
          title={t('terminals.settings.clipTitle')}
          subtitle={t('terminals.settings.clipMessage')}
          leading={<IconTile icon="credit-card-outline" tone="info" />}
        />
      </RowGroup>
      {isLinked && (
        <Button
          variant="danger"
          label={t('terminals.settings.disconnect')}
          disabled={!isConnected}
          isLoading={disconnect.isRunning}
          onPress={disconnect.run}
        />
      )}
    </Screen>
  );
}

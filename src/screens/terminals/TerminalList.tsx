import { useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ErrorState } from '@/components/molecules/ErrorState';
import { ListRow } from '@/components/molecules/ListRow';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import type { useTerminalAccount } from '@/hooks/terminals/useTerminalAccount';
import { useAction } from '@/hooks/useAction';
import { useTranslation } from '@/i18n/useTranslation';

import { parseTerminalId } from './parseTerminalId';

function SelectionBadge({ isSelected }: { isSelected: boolean }) {
  const { t } = useTranslation();
  return isSelected ? (
    <Badge tone="success" icon="check" label={t('terminals.settings.inUse')} />
  ) : (
    <Badge tone="accent" label={t('terminals.settings.use')} />
  );
}

/** The account's terminals. Without a connection it lists only the one in use. */
export function TerminalList({ account }: { account: ReturnType<typeof useTerminalAccount> }) {
  const { t } = useTranslation();
  const { data, error, isLoading, isFetching, refetch } = account.terminals;
  const selectedId = account.terminal?.terminalId;
  const [needsRestart, setNeedsRestart] = useState(false);
  const [pressedId, setPressedId] = useState<string>();
  const select = useAction(async (terminalId: string) => {
    setPressedId(terminalId);
    setNeedsRestart((await account.selectTerminal(terminalId)).needsRestart);
  });

  if (isLoading) return <SkeletonRows rowCount={2} />;
  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  if (data?.length === 0)
    return (
      <EmptyState
        icon="contactless-payment"
        title={t('terminals.settings.emptyTitle')}
        message={t('terminals.settings.emptyMessage')}
      >
        <Button
          variant="secondary"
          icon="refresh"
          label={t('terminals.settings.searchAgain')}
          isLoading={isFetching}
          onPress={() => void refetch()}
        />
      </EmptyState>
    );
  return (
    <>
      <RowGroup>
        {(data ?? (selectedId ? [selectedId] : [])).map((terminalId) => {
          const { model, serialNumber } = parseTerminalId(terminalId);
          const isSelected = terminalId === selectedId;
          const isSelecting = select.isRunning && terminalId === pressedId;
          return (
            <ListRow
              key={terminalId}
              title={model}
              subtitle={t('terminals.settings.serialNumber', { serialNumber })}
              leading={
                <IconTile icon="contactless-payment" tone={isSelected ? 'accent' : 'neutral'} />
              }
              trailing={
                isSelecting ? (
                  <ActivityIndicator size={20} />
                ) : (
                  <SelectionBadge isSelected={isSelected} />
                )
              }
              onPress={() => select.run(terminalId)}
            />
          );
        })}
      </RowGroup>
      {needsRestart && (
        <Notice
          tone="warning"
          icon="restart"
          title={t('terminals.settings.restartTitle')}
          message={t('terminals.settings.restartMessage')}
        />
      )}
    </>
  );
}

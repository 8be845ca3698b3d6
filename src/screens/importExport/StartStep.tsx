import type { ImportKind } from '@marchante/domain';

import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { Column } from '@/components/atoms/Stack';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Screen } from '@/components/templates/Screen';
import type { LastImport } from '@/hooks/importExport/useImport';
import { useFormat } from '@/hooks/useFormat';
import { useIsCopyIncomplete, useIsLoadingDocuments } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

import { IncompleteCopyNotice } from '../shared/IncompleteCopyNotice';

interface StartStepProps {
  kind: ImportKind;
  lastImport: LastImport | undefined;
  errorMessage: string | undefined;
  onPickFile(): void;
  onUndo(): void;
}

function LastImportNotice({ lastImport, onUndo }: { lastImport: LastImport; onUndo(): void }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const { fileName, importedAtMs, isFinished } = lastImport;
  const summary = `${fileName} · ${formatDayAndTime(importedAtMs)}`;
  return (
    <Notice
      tone={isFinished ? 'info' : 'warning'}
      icon="history"
      title={t('importExport.import.undo.last')}
      message={isFinished ? summary : `${summary}\n${t('importExport.import.undo.unfinished')}`}
      action={{ label: t('importExport.import.undo.shortAction'), onPress: onUndo }}
    />
  );
}

export function StartStep({ kind, lastImport, errorMessage, onPickFile, onUndo }: StartStepProps) {
  const { t } = useTranslation();
  // Against a partial copy, existing products and customers would be planned as new.
  const isCopyIncomplete = useIsCopyIncomplete();
  const isLoading = useIsLoadingDocuments();
  return (
    <Screen
      title={t(`importExport.import.${kind}.title`)}
      footer={
        <>
          <IncompleteCopyNotice />
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <Button
            icon="folder-open-outline"
            label={t('importExport.import.pickFile')}
            isLoading={isLoading}
            disabled={isCopyIncomplete}
            onPress={onPickFile}
          />
        </>
      }
    >
      {lastImport && !isCopyIncomplete && (
        <LastImportNotice lastImport={lastImport} onUndo={onUndo} />
      )}
      <Column fill justify="center">
        <Column gap="none">
          <EmptyState
            icon="file-excel-outline"
            title={t(`importExport.import.${kind}.startTitle`)}
            message={t('importExport.import.startMessage')}
          />
          <RowGroup>
            <ListRow
              title={t(`importExport.import.${kind}.sourceTitle`)}
              subtitle={t(`importExport.import.${kind}.sourceMessage`)}
              leading={<IconTile icon="swap-horizontal" tone="info" />}
            />
            <ListRow
              title={t('importExport.import.ownSheet')}
              subtitle={t(`importExport.import.${kind}.columnsMessage`)}
              leading={<IconTile icon="table-large" tone="info" />}
            />
            <ListRow
              title={t('importExport.import.repeatTitle')}
              subtitle={t('importExport.import.repeatMessage')}
              leading={<IconTile icon="repeat" tone="info" />}
            />
          </RowGroup>
        </Column>
      </Column>
    </Screen>
  );
}

import { formatCount, hasRequiredColumns, type ImportPlan } from '@marchante/domain';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { IconTile } from '@/components/atoms/IconTile';
import { ProgressBar } from '@/components/atoms/ProgressBar';
import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { MainFigure } from '@/components/molecules/MainFigure';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { ValueRow } from '@/components/molecules/ValueRow';
import { Screen } from '@/components/templates/Screen';
import { useFocusedKeepAwake } from '@/hooks/checkout/useFocusedKeepAwake';
import { useCatalogImport } from '@/hooks/importExport/useCatalogImport';
import { useIsCopyIncomplete, useIsLoadingDocuments, useIsOnline } from '@/hooks/useSyncStatus';

import { ColumnsStep } from './ColumnsStep';
import { PreviewStep } from './PreviewStep';
import { IncompleteCopyNotice } from '../shared/IncompleteCopyNotice';

const TIPS = [
  { name: 'programs', icon: 'swap-horizontal' },
  { name: 'columns', icon: 'table-large' },
  { name: 'again', icon: 'repeat' },
] as const;

export function CatalogImportScreen() {
  const { state, pickFile, editColumns, applyColumns, saveProducts } = useCatalogImport();
  const previewSource =
    state.step === 'columns' && hasRequiredColumns(state.source.mapping) ? state.source : undefined;
  // Back returns from the columns to their preview, and does nothing while products are being saved.
  usePreventRemove(state.step === 'saving' || previewSource !== undefined, () => {
    if (previewSource) void applyColumns(previewSource);
  });

  switch (state.step) {
    case 'start':
      return <StartStep errorMessage={pickFile.errorMessage} onPickFile={pickFile.run} />;
    case 'reading':
      return <ReadingStep />;
    case 'columns':
      return <ColumnsStep source={state.source} onConfirm={applyColumns} />;
    case 'preview':
      return (
        <PreviewStep
          source={state.source}
          plan={state.plan}
          onEditColumns={() => editColumns(state.source)}
          onPickFile={pickFile.run}
          onImport={() => void saveProducts(state.source)}
        />
      );
    case 'saving':
      return <SavingStep savedCount={state.savedCount} totalCount={state.totalCount} />;
    case 'done':
      return <DoneStep plan={state.plan} />;
  }
}

function StartStep({ errorMessage, onPickFile }: { errorMessage?: string; onPickFile(): void }) {
  const { t } = useTranslation();
  // Against a partial catalog, existing products would be planned as new.
  const isCopyIncomplete = useIsCopyIncomplete();
  const isLoading = useIsLoadingDocuments();
  return (
    <Screen
      title={t('importExport.import.title')}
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
      <Column fill justify="center">
        <Column gap="none">
          <EmptyState
            icon="file-excel-outline"
            title={t('importExport.import.startTitle')}
            message={t('importExport.import.startMessage')}
          />
          <RowGroup>
            {TIPS.map(({ name, icon }) => (
              <ListRow
                key={name}
                title={t(`importExport.import.tips.${name}.title`)}
                subtitle={t(`importExport.import.tips.${name}.message`)}
                leading={<IconTile icon={icon} tone="info" />}
              />
            ))}
          </RowGroup>
        </Column>
      </Column>
    </Screen>
  );
}

function ReadingStep() {
  const { t } = useTranslation();
  return (
    <Screen title={t('importExport.import.title')}>
      <Text color="secondary">{t('importExport.import.reading')}</Text>
      <SkeletonRows rowCount={7} />
    </Screen>
  );
}

function SavingStep({ savedCount, totalCount }: { savedCount: number; totalCount: number }) {
  const { t } = useTranslation();
  useFocusedKeepAwake();
  const label = t('importExport.import.saving');
  return (
    <Screen>
      <Column fill justify="center" gap="lg">
        <MainFigure
          label={label}
          value={formatCount(savedCount)}
          unit={`/ ${formatCount(totalCount)}`}
        />
        <ProgressBar label={label} ratio={totalCount && savedCount / totalCount} />
        <Text color="secondary" align="center">
          {t('importExport.import.savingHint')}
        </Text>
      </Column>
    </Screen>
  );
}

function DoneStep({ plan }: { plan: ImportPlan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const countChanges = (op: 'create' | 'update') =>
    formatCount(plan.products.filter(({ change }) => change?.op === op).length);
  return (
    <Screen
      title={t('importExport.import.title')}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <Column fill justify="center">
        <Column gap="none">
          <EmptyState
            icon="check"
            tone="success"
            title={t('importExport.import.doneTitle')}
            message={t(
              isOnline ? 'importExport.import.doneMessage' : 'importExport.import.doneOffline',
            )}
          />
          <Card>
            <ValueRow label={t('importExport.import.created')} value={countChanges('create')} />
            <ValueRow label={t('importExport.import.updated')} value={countChanges('update')} />
            <ValueRow
              label={t('importExport.import.skippedRows')}
              value={formatCount(plan.skippedRows.length)}
            />
          </Card>
        </Column>
      </Column>
    </Screen>
  );
}

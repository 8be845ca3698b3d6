import { hasMainColumns, type ImportKind } from '@marchante/domain';
import { usePreventRemove } from '@react-navigation/native';

import { ProgressBar } from '@/components/atoms/ProgressBar';
import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { MainFigure } from '@/components/molecules/MainFigure';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { Screen } from '@/components/templates/Screen';
import { useFocusedKeepAwake } from '@/hooks/checkout/useFocusedKeepAwake';
import { useImport, type ProgressStepName } from '@/hooks/importExport/useImport';
import { useTranslation } from '@/i18n/useTranslation';

import { ColumnsStep } from './ColumnsStep';
import { DoneStep } from './DoneStep';
import { ReviewStep } from './ReviewStep';
import { StartStep } from './StartStep';

export const CatalogImportScreen = () => <ImportScreen kind="products" />;
export const CustomerImportScreen = () => <ImportScreen kind="customers" />;

function ImportScreen({ kind }: { kind: ImportKind }) {
  const {
    state,
    lastImport,
    pickFile,
    editColumns,
    applyColumns,
    changeAnswers,
    discardChoices,
    saveSource,
    undoLastImport,
  } = useImport(kind);
  const reviewedSource =
    state.step === 'columns' && hasMainColumns(state.source.mapping, kind)
      ? state.source
      : undefined;
  const isChangingStore = 'progressRatio' in state && state.step !== 'planning';
  // Back returns from the columns to their review, and does nothing while the store is being changed.
  usePreventRemove(isChangingStore || reviewedSource !== undefined, () => {
    if (reviewedSource) void applyColumns(reviewedSource);
  });

  switch (state.step) {
    case 'start':
      return (
        <StartStep
          kind={kind}
          lastImport={lastImport}
          errorMessage={pickFile.errorMessage}
          onPickFile={pickFile.run}
          onUndo={undoLastImport}
        />
      );
    case 'reading':
      return <ReadingStep kind={kind} />;
    case 'columns':
      return (
        <ColumnsStep
          source={state.source}
          returnsToReview={reviewedSource !== undefined}
          onConfirm={applyColumns}
        />
      );
    case 'review':
      return (
        <ReviewStep
          source={state.source}
          plan={state.plan}
          planningRatio={state.planningRatio}
          onAnswer={changeAnswers}
          onDiscard={discardChoices}
          onEditColumns={() => editColumns(state.source)}
          onPickFile={pickFile.run}
          onImport={() => void saveSource(state.source)}
        />
      );
    case 'planning':
    case 'replanning':
    case 'saving':
    case 'undoing':
      return <ProgressStep step={state.step} ratio={state.progressRatio} />;
    case 'done':
      return <DoneStep kind={kind} plan={state.plan} onUndo={undoLastImport} />;
  }
}

function ReadingStep({ kind }: { kind: ImportKind }) {
  const { t } = useTranslation();
  return (
    <Screen title={t(`importExport.import.${kind}.title`)}>
      <Text color="secondary">{t('importExport.import.reading')}</Text>
      <SkeletonRows rowCount={7} />
    </Screen>
  );
}

function ProgressStep({ step, ratio }: { step: ProgressStepName; ratio: number }) {
  const { t } = useTranslation();
  useFocusedKeepAwake();
  const label = t(`importExport.import.${step}`);
  return (
    <Screen>
      <Column fill justify="center" gap="lg">
        <MainFigure label={label} value={`${Math.floor(ratio * 100)}%`} />
        <ProgressBar label={label} ratio={ratio} />
        <Text color="secondary" align="center">
          {t('importExport.import.savingHint')}
        </Text>
      </Column>
    </Screen>
  );
}

import {
  formatCount,
  formatMoney,
  isPlannedBelowCost,
  sumCents,
  type AssumptionKind,
  type ImportAnswers,
} from '@marchante/domain';
import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { ListRow } from '@/components/molecules/ListRow';
import { MainFigure } from '@/components/molecules/MainFigure';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { ValueRow } from '@/components/molecules/ValueRow';
import { Screen } from '@/components/templates/Screen';
import {
  hasImportChoices,
  type ImportPlan,
  type ImportSource,
} from '@/hooks/importExport/useImport';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { groupAssumptions } from '@/i18n/importAssumptions';
import { useTranslation } from '@/i18n/useTranslation';

import { AssumptionGroups } from './AssumptionGroups';
import { getCountParameters, groupByOutcome, OUTCOMES, type Outcome } from './planEntries';
import { PlanEntryRow } from './PlanEntryRow';
import { PlanningProgress } from './PlanningProgress';
import { AssumptionList, OutcomeList } from './ReviewLists';
import { BelowCostCountWarning } from '../shared/BelowCostWarning';

const SAMPLE_COUNT = 3;

interface ReviewStepProps {
  source: ImportSource;
  plan: ImportPlan;
  /** Defined while `plan` is being replaced. */
  planningRatio: number | undefined;
  onAnswer(answers: Partial<ImportAnswers>): void;
  /** The member leaves without the changed columns and answers. */
  onDiscard(): void;
  onEditColumns(): void;
  onPickFile(): void;
  onImport(): void;
}

/** What the owner compares with the total of their notebook. */
function sumNewDebts(plan: ImportPlan) {
  const customers = 'customers' in plan ? plan.customers : [];
  return sumCents(
    customers.map(
      ({ before, after }) => after.openingBalanceCents - (before?.openingBalanceCents ?? 0),
    ),
  );
}

export function ReviewStep({
  source,
  plan,
  planningRatio,
  onAnswer,
  onDiscard,
  onEditColumns,
  onPickFile,
  onImport,
}: ReviewStepProps) {
  const { t } = useTranslation();
  const entries = useMemo(() => groupByOutcome(plan), [plan]);
  const groups = useMemo(() => groupAssumptions(plan.assumptions), [plan]);
  const debtCents = useMemo(() => sumNewDebts(plan), [plan]);
  const belowCostCount = useMemo(
    () => ('products' in plan ? plan.products.filter(isPlannedBelowCost).length : 0),
    [plan],
  );
  const [openList, setOpenList] = useState<Outcome | AssumptionKind>();
  const openGroup = groups.find(({ kind }) => kind === openList);
  const openOutcome = OUTCOMES.find((outcome) => outcome === openList);
  const isListOpen = Boolean(openGroup ?? openOutcome);
  usePreventRemove(isListOpen, () => setOpenList(undefined));
  useDiscardGuard(!isListOpen && hasImportChoices(source), onDiscard);

  const { fileName, table, mapping, answers } = source;
  const progress =
    planningRatio === undefined ? undefined : <PlanningProgress ratio={planningRatio} />;
  if (openOutcome) return <OutcomeList outcome={openOutcome} entries={entries[openOutcome]} />;
  if (openGroup)
    return (
      <AssumptionList
        group={openGroup}
        progress={progress}
        answers={answers}
        onAnswer={onAnswer}
        onEditColumns={onEditColumns}
      />
    );

  const { kind } = table;
  const count = entries.create.length + entries.update.length;
  const sampleOutcome = entries.update.length > 0 ? 'update' : 'create';
  return (
    <Screen
      title={t(`importExport.import.${kind}.title`)}
      footer={
        progress ??
        (count > 0 ? (
          <Button
            label={t(`importExport.import.${kind}.confirm`, getCountParameters(count))}
            onPress={onImport}
          />
        ) : (
          <Button
            icon="folder-open-outline"
            label={t('importExport.import.pickOtherFile')}
            onPress={onPickFile}
          />
        ))
      }
    >
      <Column gap="none">
        <MainFigure value={formatCount(count)} />
        <Text color="secondary" align="center">
          {count > 0
            ? t(`importExport.import.${kind}.ready`, { count, fileName })
            : t('importExport.import.nothingToSave', { fileName })}
        </Text>
      </Column>
      {debtCents > 0 && (
        <Card>
          <ValueRow label={t('importExport.import.totalDebt')} value={formatMoney(debtCents)} />
        </Card>
      )}
      <BelowCostCountWarning productCount={belowCostCount} />
      {groups.length > 0 && (
        <Section title={t('importExport.import.assumptions')}>
          <AssumptionGroups
            groups={groups}
            answers={answers}
            onAnswer={onAnswer}
            onOpen={setOpenList}
          />
        </Section>
      )}
      {count > 0 && (
        <Section
          title={t(
            sampleOutcome === 'update'
              ? 'importExport.import.changes'
              : 'importExport.import.sample',
          )}
        >
          <RowGroup>
            {entries[sampleOutcome].slice(0, SAMPLE_COUNT).map((entry) => (
              <PlanEntryRow key={entry.row} entry={entry} />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title={t('importExport.import.contents')}>
        <RowGroup>
          {OUTCOMES.filter((outcome) => entries[outcome].length > 0).map((outcome) => (
            <ListRow
              key={outcome}
              title={t(`importExport.import.outcomes.${outcome}`)}
              value={formatCount(entries[outcome].length)}
              hasChevron
              onPress={() => setOpenList(outcome)}
            />
          ))}
          <ListRow
            title={t('importExport.import.columns')}
            detail={t('importExport.import.columnCount', {
              readCount: Object.keys(mapping).length,
              totalCount: table.headers.length,
            })}
            hasChevron
            onPress={onEditColumns}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}

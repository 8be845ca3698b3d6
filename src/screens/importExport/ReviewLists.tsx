import { isQuestionKind } from '@marchante/domain';
import type { ReactElement } from 'react';

import { Button } from '@/components/atoms/Button';
import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { ListRow } from '@/components/molecules/ListRow';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import { describeAssumption, type AssumptionGroup } from '@/i18n/importAssumptions';
import { useTranslation } from '@/i18n/useTranslation';

import { AnswerControl, formatGroupTitle, type AnswerProps } from './AssumptionGroups';
import type { Outcome, PlanEntry } from './planEntries';
import { PlanEntryRow } from './PlanEntryRow';

export function OutcomeList({ outcome, entries }: { outcome: Outcome; entries: PlanEntry[] }) {
  const { t } = useTranslation();
  return (
    <Screen title={t(`importExport.import.outcomes.${outcome}`)} layout="fill">
      <CardList
        items={entries}
        getKey={({ row }) => String(row)}
        renderRow={(entry) => <PlanEntryRow entry={entry} />}
      />
    </Screen>
  );
}

interface AssumptionListProps extends AnswerProps {
  group: AssumptionGroup;
  /** Replaces the footer. */
  progress: ReactElement | undefined;
  onEditColumns(): void;
}

export function AssumptionList({
  group,
  progress,
  onEditColumns,
  ...answerProps
}: AssumptionListProps) {
  const { t } = useTranslation();
  const { kind, assumptions } = group;
  const isAboutColumns = kind === 'unread_column' || kind === 'misspelt_header';
  return (
    <Screen
      title={formatGroupTitle(t, group)}
      layout="fill"
      footer={
        progress ??
        (isAboutColumns && (
          <Button
            icon="table-edit"
            label={t('importExport.import.columns')}
            onPress={onEditColumns}
          />
        ))
      }
    >
      <CardList
        items={assumptions}
        getKey={({ row, field, name, value }) => [row, field, name, value].join('/')}
        header={
          <Column gap="md">
            <Text color="secondary">{t(`importExport.assumptions.${kind}.hint`)}</Text>
            {isQuestionKind(kind) && <AnswerControl kind={kind} {...answerProps} />}
          </Column>
        }
        renderRow={(assumption) => (
          <ListRow
            title={assumption.name}
            subtitle={describeAssumption(t, assumption)}
            detail={
              assumption.row ? t('importExport.import.row', { row: assumption.row }) : undefined
            }
          />
        )}
      />
    </Screen>
  );
}

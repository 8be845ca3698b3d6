import {
  formatCount,
  IMPORT_QUESTIONS,
  isQuestionKind,
  type AssumptionKind,
  type ImportAnswers,
  type QuestionKind,
} from '@marchante/domain';
import type { TFunction } from 'i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/atoms/Card';
import { IconTile } from '@/components/atoms/IconTile';
import { Column } from '@/components/atoms/Stack';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import type { AssumptionGroup } from '@/i18n/importAssumptions';
import { useTranslation } from '@/i18n/useTranslation';
import type { IconName } from '@/theme/icons';
import { SPACING } from '@/theme/tokens';

import { getCountParameters } from './planEntries';

const EXAMPLE_COUNT = 2;

const NOTICE_ICONS: Record<Exclude<AssumptionKind, QuestionKind>, IconName> = {
  unread_column: 'table-question',
  misspelt_header: 'spellcheck',
  unread_sheet: 'table-multiple',
  locked_column: 'lock-outline',
  unreadable_cell: 'help-circle-outline',
  extra_cells: 'table-column-plus-after',
  truncated_code: 'barcode-off',
  code_in_use: 'barcode',
  unit_mismatch: 'scale',
  unknown_unit: 'package-variant-closed',
  fractional_pieces: 'fraction-one-half',
  damaged_text: 'alphabetical-variant',
  shortened_text: 'content-cut',
  omitted_value: 'minus-circle-outline',
  different_debt: 'notebook-outline',
};

export const formatGroupTitle = (t: TFunction, { kind, assumptions }: AssumptionGroup) =>
  t(`importExport.assumptions.${kind}.title`, getCountParameters(assumptions.length));

/** `Queso panela, Frijol bayo y 29 más`. */
function formatExamples(t: TFunction, { assumptions }: AssumptionGroup): string {
  const names = [...new Set(assumptions.map(({ name }) => name))];
  const examples = names.slice(0, EXAMPLE_COUNT).join(', ');
  const otherCount = names.length - EXAMPLE_COUNT;
  return otherCount > 0
    ? t('importExport.import.examples', { names: examples, total: formatCount(otherCount) })
    : examples;
}

export interface AnswerProps {
  answers: ImportAnswers;
  onAnswer(answers: Partial<ImportAnswers>): void;
}

export function AnswerControl({ kind, answers, onAnswer }: AnswerProps & { kind: QuestionKind }) {
  const { t } = useTranslation();
  const labels: Record<string, string> = t(`importExport.assumptions.${kind}.answers`, {
    returnObjects: true,
  });
  return (
    <SegmentedControl<string>
      choices={IMPORT_QUESTIONS[kind].map((value) => ({ value, label: labels[value] ?? value }))}
      value={answers[kind]}
      onChange={(answer) => onAnswer({ [kind]: answer })}
    />
  );
}

interface AssumptionGroupsProps extends AnswerProps {
  groups: AssumptionGroup[];
  onOpen(kind: AssumptionKind): void;
}

/** A card with its answers for each question, and then a row for each assumption that has no other answer. */
export function AssumptionGroups({ groups, onOpen, ...answerProps }: AssumptionGroupsProps) {
  const { t } = useTranslation();
  const getRowProps = (group: AssumptionGroup) => ({
    title: formatGroupTitle(t, group),
    subtitle: `${formatExamples(t, group)}\n${t(`importExport.assumptions.${group.kind}.hint`)}`,
    hasChevron: true,
    onPress: () => onOpen(group.kind),
  });

  return (
    <Column gap="md">
      {groups.map(
        (group) =>
          isQuestionKind(group.kind) && (
            <Card key={group.kind} style={styles.card}>
              <ListRow {...getRowProps(group)} />
              <View style={styles.answers}>
                <AnswerControl kind={group.kind} {...answerProps} />
              </View>
            </Card>
          ),
      )}
      <RowGroup>
        {groups.map(
          (group) =>
            !isQuestionKind(group.kind) && (
              <ListRow
                key={group.kind}
                {...getRowProps(group)}
                leading={<IconTile icon={NOTICE_ICONS[group.kind]} tone="warning" />}
              />
            ),
        )}
      </RowGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  answers: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});

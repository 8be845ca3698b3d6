import {
  formatCount,
  groupBy,
  type ImportPlan,
  type PlannedProduct,
  type SkippedRow,
} from '@marchante/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { ChipBar } from '@/components/molecules/ChipBar';
import { ListRow } from '@/components/molecules/ListRow';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import type { ImportSource } from '@/hooks/importExport/useCatalogImport';

import { PlannedProductRow, SkippedRowItem } from './PreviewRows';

const OUTCOMES = ['create', 'update', 'skip', 'keep'] as const;
type Outcome = (typeof OUTCOMES)[number];
type Entry = PlannedProduct | SkippedRow;

const getOutcome = (entry: Entry): Outcome =>
  'reason' in entry ? 'skip' : (entry.change?.op ?? 'keep');

interface PreviewStepProps {
  source: ImportSource;
  plan: ImportPlan;
  onEditColumns(): void;
  onPickFile(): void;
  onImport(): void;
}

export function PreviewStep({
  source,
  plan,
  onEditColumns,
  onPickFile,
  onImport,
}: PreviewStepProps) {
  const { t } = useTranslation();
  const entriesByOutcome = useMemo(
    () => groupBy<Entry, Outcome>([...plan.products, ...plan.skippedRows], getOutcome),
    [plan],
  );
  const countEntries = (outcome: Outcome) => entriesByOutcome.get(outcome)?.length ?? 0;
  const outcomes = OUTCOMES.filter(countEntries);
  const [outcome, setOutcome] = useState(outcomes[0] ?? 'create');
  const changeCount = countEntries('create') + countEntries('update');
  const { unreadSheetNames } = source.table;
  const withTotal = (count: number) => ({ count, total: formatCount(count) });

  return (
    <Screen
      title={t('importExport.import.preview')}
      layout="fill"
      footer={
        changeCount > 0 ? (
          <Button
            label={t('importExport.import.confirm', withTotal(changeCount))}
            onPress={onImport}
          />
        ) : (
          <Button
            icon="folder-open-outline"
            label={t('importExport.import.pickOtherFile')}
            onPress={onPickFile}
          />
        )
      }
    >
      <ChipBar
        choices={outcomes.map((value) => ({
          value,
          label: `${t(`importExport.import.outcomes.${value}.label`)} · ${formatCount(countEntries(value))}`,
        }))}
        value={outcome}
        onChange={setOutcome}
      />
      <CardList
        key={outcome}
        items={entriesByOutcome.get(outcome) ?? []}
        getKey={(entry) => String(entry.row)}
        renderRow={(entry) =>
          'reason' in entry ? (
            <SkippedRowItem skipped={entry} />
          ) : (
            <PlannedProductRow planned={entry} />
          )
        }
        header={
          <Column>
            <RowGroup>
              <ListRow
                title={source.fileName}
                subtitle={t('importExport.import.rowCount', withTotal(source.table.rows.length))}
                leading={<IconTile icon="file-excel-outline" tone="success" />}
                trailing={
                  <Badge
                    tone="accent"
                    icon="table-edit"
                    label={t('importExport.import.columns')}
                    onPress={onEditColumns}
                  />
                }
              />
            </RowGroup>
            {unreadSheetNames.length > 0 && (
              <Notice
                tone="warning"
                message={t('importExport.import.unreadSheets', {
                  names: unreadSheetNames.join(', '),
                })}
              />
            )}
            {countEntries('skip') > 0 && outcome !== 'skip' && (
              <Notice
                tone="warning"
                message={t('importExport.import.skippedCount', withTotal(countEntries('skip')))}
                action={{
                  label: t('importExport.import.showSkipped'),
                  onPress: () => setOutcome('skip'),
                }}
              />
            )}
            <Text variant="caption" color="secondary">
              {t(`importExport.import.outcomes.${outcome}.hint`)}
            </Text>
          </Column>
        }
      />
    </Screen>
  );
}

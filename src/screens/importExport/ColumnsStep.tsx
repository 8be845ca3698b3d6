import { assignColumn, hasMainColumns, IMPORT_FIELDS, type ImportField } from '@marchante/domain';
import { useState } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { ListRow } from '@/components/molecules/ListRow';
import { Notice } from '@/components/molecules/Notice';
import { RowGroup } from '@/components/molecules/RowGroup';
import { ChoiceSheet } from '@/components/organisms/SelectField';
import { Screen } from '@/components/templates/Screen';
import type { ImportSource } from '@/hooks/importExport/useImport';
import { usePermission } from '@/hooks/useAccess';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useTranslation } from '@/i18n/useTranslation';

const MAX_SAMPLE_LENGTH = 48;

export function ColumnsStep({
  source,
  returnsToReview,
  onConfirm,
}: {
  source: ImportSource;
  /** Back stays on the import screen. */
  returnsToReview: boolean;
  onConfirm(source: ImportSource): void;
}) {
  const { t } = useTranslation();
  const canViewCost = usePermission('viewCost');
  const [mapping, setMapping] = useState(source.mapping);
  const [showsAllFields, setShowsAllFields] = useState(false);
  const [openField, setOpenField] = useState<ImportField>();
  const { kind, headers, rows } = source.table;
  useDiscardGuard(!returnsToReview && mapping !== source.mapping);

  const columns = headers.map((header, columnIndex) => ({
    value: columnIndex,
    label: header || t('importExport.import.unnamedColumn', { number: columnIndex + 1 }),
    description: String(rows[0]?.cells[columnIndex] ?? '')
      .trim()
      .slice(0, MAX_SAMPLE_LENGTH),
  }));
  const { common, other } = IMPORT_FIELDS[kind];
  const fields = [
    ...common.filter((field) => field !== 'cost' || canViewCost),
    ...other.filter((field) => showsAllFields || field in source.mapping),
  ];
  const canIdentifyRows = (mapping.name ?? mapping.barcode ?? mapping.sku) !== undefined;

  function selectColumn(field: ImportField, columnIndex: number | undefined): void {
    setMapping(assignColumn(mapping, field, columnIndex));
    setOpenField(undefined);
  }

  return (
    <Screen
      title={t('importExport.import.columns')}
      footer={
        <Button
          label={t(`importExport.import.${kind}.showReview`)}
          disabled={!canIdentifyRows}
          onPress={() => onConfirm({ ...source, mapping })}
        />
      }
    >
      {hasMainColumns(mapping, kind) ? (
        <Text color="secondary">{t('importExport.import.columnsHint')}</Text>
      ) : (
        <Notice
          tone="warning"
          title={t(`importExport.import.${kind}.missingColumns`)}
          message={t(`importExport.import.${kind}.missingColumnsHint`)}
        />
      )}
      <RowGroup>
        {fields.map((field) => {
          const column = columns[mapping[field] ?? -1];
          return (
            <ListRow
              key={field}
              title={t(`importExport.fields.${field}`)}
              subtitle={column?.description}
              detail={column ? undefined : t('importExport.import.noColumn')}
              trailing={column && <Badge tone="accent" label={column.label} />}
              hasChevron
              onPress={() => setOpenField(field)}
            />
          );
        })}
      </RowGroup>
      {!showsAllFields && (
        <Button
          variant="plain"
          icon="chevron-down"
          label={t('importExport.import.showAllFields')}
          onPress={() => setShowsAllFields(true)}
        />
      )}
      {openField && (
        <ChoiceSheet<number | undefined>
          title={t(`importExport.fields.${openField}`)}
          choices={[{ value: undefined, label: t('importExport.import.noColumn') }, ...columns]}
          value={mapping[openField]}
          onSelect={(columnIndex) => selectColumn(openField, columnIndex)}
          onClose={() => setOpenField(undefined)}
        />
      )}
    </Screen>
  );
}

import {
  formatQuantityInput,
  formatVariantName,
  groupBy,
  type VariantCell,
} from '@marchante/domain';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { IconButton } from '@/components/atoms/IconButton';
import { Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { useFormField } from '@/components/molecules/FormTextField';
import { RowGroup } from '@/components/molecules/RowGroup';
import { TextField } from '@/components/molecules/TextField';
import { Sheet } from '@/components/organisms/Sheet';
import { usePermission } from '@/hooks/useAccess';
import { useDocument } from '@/hooks/useDocuments';
import { SPACING } from '@/theme/tokens';

import { BarcodeField, EditorSwitch, MoneyField, type EditorProps } from './fields';

const formatCellName = (cell: VariantCell) => formatVariantName('', cell);

/** A card per colour, with a cell per size. */
export function VariantGrid({
  editor,
  cells,
}: EditorProps & { cells: (VariantCell & { id: string })[] }) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number>();
  const openCell = openIndex === undefined ? undefined : cells[openIndex];
  const hasSizes = cells.some((cell) => cell.size);
  const cellsByColor = groupBy(
    cells.map((cell, index) => ({ cell, index })),
    ({ cell }) => (hasSizes ? cell.color : ''),
  );
  if (cells.length === 0) return null;

  return (
    <>
      <Text variant="caption" color="secondary">
        {t('catalog.variants.gridHint')}
      </Text>
      {[...cellsByColor].map(([color, entries]) => (
        <Card key={color} style={styles.card}>
          {color ? <Text variant="bodyStrong">{color}</Text> : null}
          <Row wrap gap="none" align="flex-start" style={styles.cells}>
            {entries.map(({ cell, index }) => (
              <View key={cell.id} style={styles.cell}>
                <StockCell
                  editor={editor}
                  cell={cell}
                  index={index}
                  onOpen={() => setOpenIndex(index)}
                />
              </View>
            ))}
          </Row>
        </Card>
      ))}
      {openCell && openIndex !== undefined && (
        <VariantSheet
          editor={editor}
          cell={openCell}
          index={openIndex}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </>
  );
}

interface CellProps extends EditorProps {
  cell: VariantCell;
  index: number;
}

/** Takes a new variant's starting stock, and shows a saved one's current stock. */
function StockCell({ editor, cell, index, onOpen }: CellProps & { onOpen(): void }) {
  const { t } = useTranslation();
  const { control } = editor.form;
  const path = `variants.${index}` as const;
  const { ref, value, onChange, onBlur } = useFormField({ control, name: `${path}.startingStock` });
  const [tracksStock, isOffered, barcode] = useWatch({
    control,
    name: ['tracksStock', `${path}.isOffered`, `${path}.barcode`],
  });
  const hasError = Boolean(useFormState({ control, name: path }).errors.variants?.[index]);
  const stockMilli = useDocument('stock', cell.productId)?.quantityMilli ?? 0;

  const name = formatCellName(cell);
  const hasStock = tracksStock && isOffered;
  const stockText = cell.productId ? formatQuantityInput(stockMilli) : (value as string);
  const offeredIcon = barcode ? 'barcode' : 'pencil-outline';
  return (
    <TextField
      ref={ref}
      label={cell.size || cell.color || t('catalog.variants.unnamed')}
      aria-label={t('catalog.variants.stockOf', { name })}
      value={hasStock ? stockText : ''}
      placeholder={hasStock ? '0' : '—'}
      editable={hasStock && !cell.productId}
      inputMode="numeric"
      onChangeText={onChange}
      onBlur={onBlur}
      error={hasError ? t('catalog.variants.cellError') : undefined}
      trailing={
        <View style={styles.cellButton}>
          <IconButton
            icon={isOffered ? offeredIcon : 'cancel'}
            label={t('catalog.variants.detailsOf', { name })}
            onPress={onOpen}
          />
        </View>
      }
    />
  );
}

function VariantSheet({ editor, cell, index, onClose }: CellProps & { onClose(): void }) {
  const { t } = useTranslation();
  const canViewCost = usePermission('viewCost');
  const path = `variants.${index}` as const;
  const isOffered = useWatch({ control: editor.form.control, name: `${path}.isOffered` });
  return (
    <Sheet title={formatCellName(cell)} onClose={onClose}>
      <RowGroup>
        <EditorSwitch
          editor={editor}
          name={`${path}.isOffered`}
          label={t('catalog.variants.isOffered')}
          description={t('catalog.variants.isOfferedHint')}
        />
      </RowGroup>
      {isOffered && (
        <>
          <BarcodeField
            editor={editor}
            name={`${path}.barcode`}
            label={t('catalog.editor.barcode')}
            placeholder={t('catalog.editor.optional')}
          />
          <Row gap="md" align="flex-start">
            <MoneyField
              editor={editor}
              name={`${path}.price`}
              label={t('catalog.variants.price')}
              placeholder={t('catalog.variants.sameAsModel')}
              fill
            />
            {canViewCost && (
              <MoneyField
                editor={editor}
                name={`${path}.cost`}
                label={t('catalog.variants.cost')}
                placeholder={t('catalog.variants.sameAsModel')}
                fill
              />
            )}
          </Row>
        </>
      )}
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  cells: { margin: -SPACING.xs },
  cell: { width: '33.33%', padding: SPACING.xs },
  // Leaves the input room for three digits on a narrow phone.
  cellButton: { marginLeft: -SPACING.lg - SPACING.xs, marginRight: -SPACING.xs },
});

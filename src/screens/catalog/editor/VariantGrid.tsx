import { formatQuantity, formatVariantName, groupBy, type VariantCell } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/atoms/Card';
import { IconButton } from '@/components/atoms/IconButton';
import { Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { Touchable } from '@/components/atoms/Touchable';
import { Field, type FieldProps } from '@/components/molecules/Field';
import { useFormField } from '@/components/molecules/FormTextField';
import { TextField } from '@/components/molecules/TextField';
import { useStockQuantity } from '@/hooks/inventory/useStockQuantity';
import { useFeature, usePermission } from '@/hooks/useAccess';
import { useDocument } from '@/hooks/useDocuments';
import { useTranslation } from '@/i18n/useTranslation';
import { usePalette } from '@/theme/themes';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import type { EditorProps } from './fields';
import { VariantDetailsSheet } from './VariantDetailsSheet';
import { formatTypedAmount } from './variantText';
import { ProductCountSheet } from '../../shared/ProductCountSheet';

/** A card per colour, with a cell per size. */
export function VariantGrid({
  editor,
  cells,
}: EditorProps & { cells: (VariantCell & { id: string })[] }) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number>();
  const canAdjust = usePermission('manageInventory');
  const tracksStock = useWatch({ control: editor.form.control, name: 'tracksStock' });
  const hasSizes = cells.some((cell) => cell.size);
  const cellsByColor = groupBy(
    cells.map((cell, index) => ({ cell, index })),
    ({ cell }) => (hasSizes ? cell.color : ''),
  );
  if (cells.length === 0) return null;

  const hints = [
    tracksStock && cells.some((cell) => !cell.productId) && t('catalog.variants.stockHint'),
    tracksStock &&
      canAdjust &&
      cells.some((cell) => cell.productId) &&
      t('catalog.variants.adjustHint'),
    t('catalog.variants.detailsHint'),
  ];
  return (
    <>
      <Text variant="caption" color="secondary">
        {hints.filter(Boolean).join(' ')}
      </Text>
      {[...cellsByColor].map(([color, entries]) => (
        <Card key={color} style={styles.card}>
          {color ? <Text variant="bodyStrong">{color}</Text> : null}
          <Row wrap gap="none" align="flex-start" style={styles.cells}>
            {entries.map(({ cell, index }) => (
              <View key={cell.id} style={styles.cell}>
                <GridCell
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
      {openIndex !== undefined && (
        <VariantDetailsSheet
          editor={editor}
          index={openIndex}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </>
  );
}

interface GridCellProps extends EditorProps {
  cell: VariantCell;
  index: number;
  onOpen(): void;
}

/** Takes a new variant's starting stock, and shows a saved one's current stock. An own price stands under it. */
function GridCell({ editor, cell, index, onOpen }: GridCellProps) {
  const { t } = useTranslation();
  const { control } = editor.form;
  const path = `variants.${index}` as const;
  const { ref, value, onChange, onBlur, error } = useFormField({
    control,
    name: `${path}.startingStock`,
  });
  const [tracksStock, isOffered, barcode, price] = useWatch({
    control,
    name: ['tracksStock', `${path}.isOffered`, `${path}.barcode`, `${path}.price`],
  });
  const hasError = Boolean(useFormState({ control, name: path }).errors.variants?.[index]);

  const name = formatVariantName('', cell);
  const offeredIcon = barcode ? 'barcode' : 'pencil-outline';
  const cellProps = {
    label: cell.size || cell.color || t('catalog.variants.unnamed'),
    hint: isOffered ? formatTypedAmount(price) : undefined,
    error: error ?? (hasError ? t('catalog.variants.cellError') : undefined),
    trailing: (
      <View style={styles.cellButton}>
        <IconButton
          icon={isOffered ? offeredIcon : 'cancel'}
          label={t('catalog.variants.detailsOf', { name })}
          onPress={onOpen}
        />
      </View>
    ),
  };

  if (!tracksStock || !isOffered)
    return (
      <FixedCell {...cellProps}>
        <Text color="secondary" style={styles.figure}>
          —
        </Text>
      </FixedCell>
    );
  if (cell.productId)
    return (
      <FixedCell {...cellProps}>
        <SavedStock productId={cell.productId} name={name} />
      </FixedCell>
    );
  return (
    <TextField
      {...cellProps}
      ref={ref}
      aria-label={t('catalog.variants.stockOf', { name })}
      value={value as string}
      placeholder="?"
      inputMode="numeric"
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

/** A cell without a text field. Its fill distinguishes it from an editable cell. */
function FixedCell({
  trailing,
  children,
  ...fieldProps
}: FieldProps & { trailing: ReactNode; children: ReactNode }) {
  const backgroundColor = usePalette().muted;
  return (
    <Field {...fieldProps}>
      <Row style={[styles.fixedBox, { backgroundColor }]}>
        {children}
        {trailing}
      </Row>
    </Field>
  );
}

/** Stock changes through an adjustment, which records its reason. A first quantity, or a plan without those, takes a count. */
function SavedStock({ productId, name }: { productId: string; name: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canAdjust = usePermission('manageInventory');
  const hasInventory = useFeature('inventory').isIncluded;
  const product = useDocument('products', productId);
  const quantityMilli = useStockQuantity(productId);
  const [isCounting, setIsCounting] = useState(false);
  const quantity = quantityMilli === undefined ? '?' : formatQuantity(quantityMilli, 'piece');

  function openCorrection(): void {
    if (hasInventory && quantityMilli !== undefined)
      navigation.navigate('StockAdjustment', { productId });
    else setIsCounting(true);
  }
  if (!canAdjust) return <Text style={styles.figure}>{quantity}</Text>;
  return (
    <>
      <Touchable
        aria-label={`${t('catalog.variants.stockOf', { name })}: ${quantity}`}
        style={styles.stockButton}
        onPress={openCorrection}
      >
        <Text variant="bodyStrong" color="accent" style={styles.link}>
          {quantity}
        </Text>
      </Touchable>
      {isCounting && product && (
        <ProductCountSheet product={product} onClose={() => setIsCounting(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  cells: { margin: -SPACING.xs },
  cell: { width: '33.33%', padding: SPACING.xs },
  // Leaves the input room for three digits on a narrow phone.
  cellButton: { marginLeft: -SPACING.lg - SPACING.xs, marginRight: -SPACING.xs },
  fixedBox: { minHeight: TOUCH_TARGET_SIZE + 2, borderRadius: RADIUS.card },
  figure: { flex: 1, paddingLeft: 14 },
  stockButton: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingLeft: 14 },
  link: { textDecorationLine: 'underline' },
});

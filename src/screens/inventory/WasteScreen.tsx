import {
  calculateVarianceValues,
  formatMoney,
  formatQuantity,
  MAX_WASTE_LINE_COUNT,
  noteSchema,
  ONE_UNIT,
  toMilli,
  wasteReasonSchema,
  type StoreDocument,
  type WasteLine,
} from '@marchante/domain';
import { useState } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { Column } from '@/components/atoms/Stack';
import { ChipBar } from '@/components/molecules/ChipBar';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { Section } from '@/components/molecules/Section';
import { Stepper } from '@/components/molecules/Stepper';
import { TextField } from '@/components/molecules/TextField';
import { CardList } from '@/components/organisms/CardList';
import { QuantitySheet } from '@/components/organisms/KeypadSheet';
import { Screen } from '@/components/templates/Screen';
import { useWorkspace } from '@/hooks/appContext';
import type { BarcodeMatch } from '@/hooks/catalog/useBarcodeLookup';
import { useLossCheck } from '@/hooks/inventory/useLossCheck';
import { useStockQuantity } from '@/hooks/inventory/useStockQuantity';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDocument } from '@/hooks/useDocuments';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormat } from '@/hooks/useFormat';
import { useDraftStorage } from '@/hooks/useFormDraft';
import { useScreenExit } from '@/hooks/useScreenExit';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { WASTE_DRAFT_TYPE, type WasteDraft } from './wasteDraft';
import { FormDraftLoader } from '../shared/FormDraftLoader';
import { ProductPicture } from '../shared/ProductPicture';
import { ProductSearchSheet } from '../shared/ProductSearchSheet';

type Product = StoreDocument<'products'>;

/** The keypad's quantity is added to the product's line, or replaces it. */
type OpenSheet = { name: 'search' } | { name: 'keypad'; product: Product; isAdding: boolean };

const NO_LINES: WasteLine[] = [];

export function WasteScreen() {
  const { t } = useTranslation();
  // A list of expired goods must not replace one that was typed by hand.
  const draftName = useScreenParams<'Waste'>()?.lines ? 'waste.prefilled' : 'waste';
  return (
    <FormDraftLoader name={draftName} type={WASTE_DRAFT_TYPE} title={t('inventory.waste.title')}>
      {(draft) => <WasteForm draftName={draftName} draft={draft} />}
    </FormDraftLoader>
  );
}

function WasteForm({ draftName, draft }: { draftName: string; draft: WasteDraft | undefined }) {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const workspace = useWorkspace();
  const { device } = workspace.services;
  const { showToast } = useFeedback();
  const checkLoss = useLossCheck();
  const { lines: initialLines = NO_LINES, reason: initialReason } =
    useScreenParams<'Waste'>() ?? {};
  const [wasteId] = useState(() => draft?.wasteId ?? device.createId());
  const [lines, setLines] = useState(draft?.lines ?? initialLines);
  const [reason, setReason] = useState(draft?.reason ?? initialReason ?? 'waste');
  const [note, setNote] = useState(draft?.note ?? '');
  const [sheet, setSheet] = useState<OpenSheet>();
  const isEdited = lines.length > 0 && (lines !== initialLines || note !== '');
  const { removeDraft } = useDraftStorage(
    draftName,
    isEdited ? { wasteId, lines, reason, note } : null,
  );
  const { allowLeaving } = useDiscardGuard(isEdited, removeDraft);
  const openSearch = () => setSheet({ name: 'search' });
  const closeSheet = () => setSheet(undefined);
  // It is 0 for a member whose phone holds no costs.
  const { shortageCents } = calculateVarianceValues(
    lines.map(({ productId, quantityMilli }) => ({
      productId,
      deltaMilli: toMilli(-quantityMilli),
    })),
    workspace.documents,
  );

  const getQuantity = (productId: string) =>
    lines.find((line) => line.productId === productId)?.quantityMilli ?? 0;

  /** A quantity of 0 or less removes the line. */
  function setQuantity(productId: string, quantityMilli: number): void {
    const line = { productId, quantityMilli: toMilli(quantityMilli) };
    const allLines = getQuantity(productId) > 0 ? lines : [line, ...lines];
    setLines(
      allLines
        .map((other) => (other.productId === productId ? line : other))
        .filter((other) => other.quantityMilli > 0),
    );
  }

  function selectProduct({ product }: BarcodeMatch): void {
    if (!product.tracksStock)
      return showToast({ message: t('inventory.untracked', { name: product.name }) });
    if (lines.length >= MAX_WASTE_LINE_COUNT && getQuantity(product.id) === 0)
      return showToast({ message: t('inventory.waste.limit', { limit: MAX_WASTE_LINE_COUNT }) });
    setSheet({ name: 'keypad', product, isAdding: true });
  }

  const save = useAction(async () => {
    if (!(await checkLoss(lines))) return;
    await workspace.submit('waste.create', wasteId, { reason, note, lines });
    removeDraft();
    device.vibrate('success');
    allowLeaving();
    closeScreen();
    showToast({ message: t('inventory.waste.saved', { count: lines.length }) });
  });

  return (
    <Screen
      title={t('inventory.waste.title')}
      layout="fill"
      footer={
        <Button
          label={t('inventory.waste.save')}
          detail={shortageCents > 0 ? formatMoney(shortageCents) : undefined}
          disabled={lines.length === 0}
          isLoading={save.isRunning}
          onPress={save.run}
        />
      }
    >
      <ChipBar
        value={reason}
        onChange={setReason}
        choices={wasteReasonSchema.options.map((value) => ({
          value,
          label: t(`inventory.adjustmentReasons.${value}`),
        }))}
      />
      <CardList
        items={lines}
        getKey={(line) => line.productId}
        renderRow={(line) => (
          <WasteRow
            line={line}
            onStep={(step) => setQuantity(line.productId, line.quantityMilli + step * ONE_UNIT)}
            onEdit={(product) => setSheet({ name: 'keypad', product, isAdding: false })}
          />
        )}
        header={
          lines.length > 0 ? (
            <Column>
              <TextField
                label={t('inventory.note')}
                value={note}
                onChangeText={setNote}
                maxLength={noteSchema.maxLength ?? undefined}
              />
              <Section
                title={t('inventory.productCount', { count: lines.length })}
                action={
                  <Badge tone="accent" icon="plus" label={t('common.add')} onPress={openSearch} />
                }
              />
            </Column>
          ) : null
        }
        empty={
          <EmptyState
            icon="delete-variant"
            title={t('inventory.waste.emptyTitle')}
            message={t('inventory.waste.emptyMessage')}
          >
            <Button
              variant="secondary"
              icon="plus"
              label={t('inventory.list.addProduct')}
              onPress={openSearch}
            />
          </EmptyState>
        }
      />
      {sheet?.name === 'search' && (
        <ProductSearchSheet
          title={t('inventory.list.addProduct')}
          onSelect={selectProduct}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'keypad' && (
        <QuantitySheet
          allowsZero={!sheet.isAdding}
          title={sheet.product.name}
          subtitle={t('inventory.waste.quantityHint')}
          unit={sheet.product.baseUnit}
          confirmLabel={t(sheet.isAdding ? 'common.add' : 'common.done')}
          onConfirm={(milli) => {
            const { id } = sheet.product;
            setQuantity(id, milli + (sheet.isAdding ? getQuantity(id) : 0));
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

interface WasteRowProps {
  line: WasteLine;
  onStep(step: 1 | -1): void;
  onEdit(product: Product): void;
}

function WasteRow({ line: { productId, quantityMilli }, onStep, onEdit }: WasteRowProps) {
  const { t } = useTranslation();
  const { formatStock } = useFormat();
  const product = useDocument('products', productId);
  const stockMilli = useStockQuantity(productId);
  if (!product) return null;
  const { name, baseUnit } = product;
  return (
    <ListRow
      title={name}
      subtitle={
        stockMilli === undefined
          ? t('inventory.levels.unknown')
          : t('inventory.waste.stock', { quantity: formatStock(stockMilli, baseUnit) })
      }
      leading={<ProductPicture product={product} />}
      trailing={
        <Stepper
          label={name}
          value={formatQuantity(quantityMilli, baseUnit)}
          onStep={onStep}
          onPressValue={() => onEdit(product)}
        />
      }
    />
  );
}

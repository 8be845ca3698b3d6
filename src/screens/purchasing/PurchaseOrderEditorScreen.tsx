import {
  hasChangedFields,
  MAX_ORDER_LINE_COUNT,
  noteSchema,
  pickChangedFields,
  type OrderDetails,
} from '@marchante/domain';
import { useState } from 'react';

import { TextField } from '@/components/molecules/TextField';
import { Screen } from '@/components/templates/Screen';
import { useServices } from '@/hooks/appContext';
import { useOrderActions } from '@/hooks/purchasing/useOrderActions';
import { useOrderLines, useOrderSuggestion } from '@/hooks/purchasing/useOrderLines';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDocument } from '@/hooks/useDocuments';
import { useFeedback } from '@/hooks/useFeedback';
import { useDraftStorage } from '@/hooks/useFormDraft';
import { useScreenExit } from '@/hooks/useScreenExit';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { ORDER_DRAFT_TYPE, type OrderDraft } from './orderDraft';
import { OrderLinesList } from './OrderLinesList';
import { OrderTotalButton } from './OrderTotalButton';
import { SupplierSelect } from './SupplierSelect';
import { FormDraftLoader } from '../shared/FormDraftLoader';

export function PurchaseOrderEditorScreen() {
  const { t } = useTranslation();
  const { purchaseOrderId, supplierId, lines } = useScreenParams<'PurchaseOrderEditor'>() ?? {};
  const draftName = `purchaseOrder.${purchaseOrderId ?? supplierId ?? (lines ? 'suggested' : 'new')}`;
  const title = t(purchaseOrderId ? 'purchasing.editor.editTitle' : 'purchasing.editor.newTitle');
  return (
    <FormDraftLoader name={draftName} type={ORDER_DRAFT_TYPE} title={title}>
      {(draft) => <PurchaseOrderForm title={title} draftName={draftName} draft={draft} />}
    </FormDraftLoader>
  );
}

interface PurchaseOrderFormProps {
  title: string;
  draftName: string;
  draft: OrderDraft | undefined;
}

function PurchaseOrderForm({ title, draftName, draft }: PurchaseOrderFormProps) {
  const { t } = useTranslation();
  const { closeScreen, replaceScreen } = useScreenExit();
  const { device } = useServices();
  const { showToast } = useFeedback();
  const { saveOrder } = useOrderActions();
  const { suggestLines, describeEmptySuggestion } = useOrderSuggestion();
  const params = useScreenParams<'PurchaseOrderEditor'>() ?? {};
  const [order] = useState(useDocument('purchaseOrders', params.purchaseOrderId));
  const [purchaseOrderId] = useState(
    () => order?.id ?? draft?.purchaseOrderId ?? device.createId(),
  );
  const initial: OrderDetails = order ?? {
    supplierId: params.supplierId ?? null,
    note: '',
    lines: params.lines ?? [],
  };
  const restored = { ...initial, ...draft?.changes };
  const [supplierId, setSupplierId] = useState(restored.supplierId);
  const [note, setNote] = useState(restored.note);
  const editor = useOrderLines(() => restored.lines);
  const details: OrderDetails = { supplierId, note, lines: editor.lines };
  const isEdited = hasChangedFields(initial, details);
  const { removeDraft } = useDraftStorage(
    draftName,
    isEdited
      ? { purchaseOrderId, isNew: !order, changes: pickChangedFields(initial, details) }
      : null,
  );
  const hasUnsavedSuggestion = !order && editor.lines.length > 0;
  const { allowLeaving } = useDiscardGuard(isEdited || hasUnsavedSuggestion, removeDraft);

  function addSuggestedLines(): void {
    if (editor.lines.length >= MAX_ORDER_LINE_COUNT)
      return showToast({ message: t('purchasing.lines.limit', { limit: MAX_ORDER_LINE_COUNT }) });
    const lines = suggestLines(supplierId, editor.lines);
    editor.addLines(lines);
    showToast({
      message:
        lines.length > 0
          ? t('purchasing.editor.suggested', { count: lines.length })
          : describeEmptySuggestion(supplierId),
    });
  }

  const save = useAction(async () => {
    await saveOrder(purchaseOrderId, details, order);
    removeDraft();
    allowLeaving();
    if (order) closeScreen();
    else replaceScreen('PurchaseOrder', { purchaseOrderId });
  });

  return (
    <Screen
      title={title}
      layout="fill"
      footer={
        <OrderTotalButton
          label={t('purchasing.editor.save')}
          lines={editor.lines}
          isLoading={save.isRunning}
          onPress={save.run}
        />
      }
    >
      <OrderLinesList editor={editor} onSuggest={addSuggestedLines}>
        <SupplierSelect supplierId={supplierId} onChange={setSupplierId} />
        <TextField
          label={t('purchasing.editor.note')}
          value={note}
          onChangeText={setNote}
          maxLength={noteSchema.maxLength ?? undefined}
        />
      </OrderLinesList>
    </Screen>
  );
}

import {
  hasChangedFields,
  MAX_ORDER_LINE_COUNT,
  noteSchema,
  type OrderDetails,
} from '@marchante/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/molecules/TextField';
import { Screen } from '@/components/templates/Screen';
import { useOrderActions } from '@/hooks/purchasing/useOrderActions';
import { useOrderLines, useOrderSuggestion } from '@/hooks/purchasing/useOrderLines';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDocument } from '@/hooks/useDocuments';
import { useFeedback } from '@/hooks/useFeedback';
import { useScreenParams } from '@/hooks/useScreenParams';

import { OrderLinesList } from './OrderLinesList';
import { OrderTotalButton } from './OrderTotalButton';
import { SupplierSelect } from './SupplierSelect';

export function PurchaseOrderEditorScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const { saveOrder } = useOrderActions();
  const { suggestLines, describeEmptySuggestion } = useOrderSuggestion();
  const params = useScreenParams<'PurchaseOrderEditor'>() ?? {};
  const [initial] = useState(useDocument('purchaseOrders', params.purchaseOrderId));
  const [supplierId, setSupplierId] = useState(initial?.supplierId ?? params.supplierId ?? null);
  const [note, setNote] = useState(initial?.note ?? '');
  const editor = useOrderLines(() => initial?.lines ?? params.lines ?? []);
  const details: OrderDetails = { supplierId, note, lines: editor.lines };
  const { allowLeaving } = useDiscardGuard(
    hasChangedFields<OrderDetails>(initial ?? { supplierId, note: '', lines: [] }, details),
  );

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
    const purchaseOrderId = await saveOrder(details, initial);
    allowLeaving();
    if (initial) navigation.goBack();
    else navigation.dispatch(StackActions.replace('PurchaseOrder', { purchaseOrderId }));
  });

  return (
    <Screen
      title={t(initial ? 'purchasing.editor.editTitle' : 'purchasing.editor.newTitle')}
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

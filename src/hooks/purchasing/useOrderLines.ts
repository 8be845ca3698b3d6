import {
  addOrderLine,
  buildOrderLine,
  findMatchingOrderLine,
  getLastReceivedLines,
  getOrderLineKey,
  getPurchasePresentation,
  MAX_ORDER_LINE_COUNT,
  ONE_UNIT,
  replaceOrderLine,
  suggestOrderLines,
  sumMilli,
  type IdentifiedPresentation,
  type OrderLine,
  type StoreDocument,
} from '@marchante/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../appContext';
import { useDocuments } from '../useDocuments';
import { useFeedback } from '../useFeedback';

type Product = StoreDocument<'products'>;

/** Returns a function that suggests at most one order's worth of lines, omitting the products in `lines`. */
export function useOrderSuggestion() {
  const workspace = useWorkspace();
  const { documents, clock } = workspace;
  return (supplierId: string | null, lines: readonly OrderLine[] = []) => {
    const input = {
      products: documents.getDocuments('products'),
      orderedIds: new Set(lines.map((line) => line.productId)),
      orders: documents.getDocuments('purchaseOrders'),
      supplierId,
      nowMs: clock.getTimeMs(),
      historyStartMs: workspace.getHistoryStartMs('stockMovements'),
      limit: MAX_ORDER_LINE_COUNT - lines.length,
    };
    return suggestOrderLines(input, documents);
  };
}

/** The lines of an order or a receipt while they are edited. */
export function useOrderLines(getInitialLines: () => OrderLine[]) {
  const { t } = useTranslation();
  const { documents } = useWorkspace();
  const { showToast } = useFeedback();
  const orders = useDocuments('purchaseOrders');
  const lastLines = useMemo(() => getLastReceivedLines(orders), [orders]);
  const [lines, setLines] = useState(getInitialLines);

  /** One unit of `presentation`, by default the one that the product is usually bought in. */
  function createLine(product: Product, presentation?: IdentifiedPresentation): OrderLine {
    const lastLine = lastLines.get(product.id);
    return buildOrderLine(
      {
        product,
        lastLine,
        presentation: presentation ?? getPurchasePresentation(product, lastLine),
        quantityMilli: ONE_UNIT,
      },
      documents,
    );
  }

  function addLines(newLines: OrderLine[]): void {
    const addedCount = newLines.filter((line) => !findMatchingOrderLine(lines, line)).length;
    if (lines.length + addedCount > MAX_ORDER_LINE_COUNT)
      return showToast({ message: t('purchasing.lines.limit', { limit: MAX_ORDER_LINE_COUNT }) });
    setLines((current) => newLines.reduce(addOrderLine, current));
  }

  function replaceLine(previous: OrderLine, replacement: OrderLine): void {
    setLines((current) => replaceOrderLine(current, previous, replacement));
  }

  function removeLine(line: OrderLine): void {
    setLines((current) =>
      current.filter((other) => getOrderLineKey(other) !== getOrderLineKey(line)),
    );
    showToast({
      message: t('purchasing.lines.removed', { name: line.name }),
      action: {
        label: t('common.undo'),
        onPress: () => setLines((current) => addOrderLine(current, line)),
      },
    });
  }

  function changeLineQuantity(line: OrderLine, step: 1 | -1): void {
    const quantityMilli = sumMilli([line.quantityMilli, step * ONE_UNIT]);
    if (quantityMilli > 0) replaceLine(line, { ...line, quantityMilli });
    else removeLine(line);
  }

  return { lines, createLine, addLines, replaceLine, removeLine, changeLineQuantity };
}

export type OrderLinesEditor = ReturnType<typeof useOrderLines>;

import {
  addOrderLine,
  buildOrderLine,
  findMatchingOrderLine,
  getLastReceivedLines,
  getLastUnitCost,
  getOrderLineKey,
  getPurchasePresentation,
  isOrderAwaited,
  MAX_ORDER_LINE_COUNT,
  ONE_UNIT,
  replaceOrderLine,
  setOrderLineQuantity,
  suggestOrderLines,
  sumMilli,
  type Cents,
  type IdentifiedPresentation,
  type OrderLine,
  type StoreDocument,
} from '@marchante/domain';
import { useMemo, useState } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import { readSuggestionSources } from '@/store/purchasing/suggestionSources';

import { useWorkspace } from '../appContext';
import { useDocuments } from '../useDocuments';
import { useFeedback } from '../useFeedback';

type Product = StoreDocument<'products'>;

export function useOrderSuggestion() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { documents } = workspace;
  return {
    /** Suggests at most one order's worth of lines, omitting the products in `lines`. */
    suggestLines(supplierId: string | null, lines: readonly OrderLine[] = []): OrderLine[] {
      const request = {
        supplierId,
        orderedIds: new Set(lines.map((line) => line.productId)),
        limit: MAX_ORDER_LINE_COUNT - lines.length,
      };
      return suggestOrderLines({ ...readSuggestionSources(workspace), ...request }, documents);
    },

    /** Says why a suggestion is empty. */
    describeEmptySuggestion(supplierId: string | null): string {
      const hasAwaitedOrder = documents
        .getDocuments('purchaseOrders')
        .some((order) => isOrderAwaited(order) && (!supplierId || order.supplierId === supplierId));
      return t(`purchasing.editor.${hasAwaitedOrder ? 'alreadyOrdered' : 'nothingToSuggest'}`);
    },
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
    if (quantityMilli > 0) replaceLine(line, setOrderLineQuantity(line, quantityMilli));
    else removeLine(line);
  }

  /** What the line's presentation last cost, when the line has another cost. */
  function findDifferentCost({
    productId,
    factorMilli,
    unitCostCents,
  }: OrderLine): Cents | undefined {
    const product = documents.getDocument('products', productId);
    if (!product || unitCostCents === null) return undefined;
    const lastLine = lastLines.get(productId);
    const lastCents = getLastUnitCost({ product, factorMilli, lastLine }, documents);
    return lastCents === null || lastCents === unitCostCents ? undefined : lastCents;
  }

  return {
    lines,
    createLine,
    addLines,
    replaceLine,
    removeLine,
    changeLineQuantity,
    findDifferentCost,
  };
}

export type OrderLinesEditor = ReturnType<typeof useOrderLines>;

import {
  findMatchingOrderLine,
  getOrderLineKey,
  getPresentations,
  type OrderLine,
} from '@marchante/domain';
import { useState, type ReactElement, type ReactNode } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { Column, Row } from '@/components/atoms/Stack';
import { EmptyState } from '@/components/molecules/EmptyState';
import { Section } from '@/components/molecules/Section';
import { CardList } from '@/components/organisms/CardList';
import type { BarcodeMatch } from '@/hooks/catalog/useBarcodeLookup';
import type { OrderLinesEditor } from '@/hooks/purchasing/useOrderLines';
import { useTranslation } from '@/i18n/useTranslation';

import { OrderLineRow } from './OrderLineRow';
import { OrderLineSheet } from './OrderLineSheet';
import { ProductSearchSheet } from '../shared/ProductSearchSheet';

interface OrderLinesListProps {
  editor: OrderLinesEditor;
  /** Given only while receiving: the order's lines, or none. */
  orderedLines?: OrderLine[];
  onSuggest?(): void;
  /** The fields above the lines. */
  children: ReactNode;
  /** Shown under the lines. */
  footer?: ReactElement | null;
}

type OpenSheet = { name: 'search' } | { name: 'line'; line: OrderLine; isNew: boolean };

/** The editable lines of an order or a receipt. It fills a Screen whose layout is `fill`. */
export function OrderLinesList({
  editor,
  orderedLines,
  onSuggest,
  children,
  footer,
}: OrderLinesListProps) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<OpenSheet>();
  const { lines } = editor;
  const isReceipt = orderedLines !== undefined;
  const openSearch = () => setSheet({ name: 'search' });
  const closeSheet = () => setSheet(undefined);

  function selectProduct({ product, presentation }: BarcodeMatch): void {
    // Only a presentation's own barcode names it. A search gives the default one, which is for selling.
    const isScannedPackage = presentation.id !== getPresentations(product)[0].id;
    const line = editor.createLine(product, isScannedPackage ? presentation : undefined);
    setSheet({ name: 'line', line, isNew: true });
  }

  function renderLineSheet(line: OrderLine, isNew: boolean) {
    function saveLine(savedLine: OrderLine): void {
      if (isNew) editor.addLines([savedLine]);
      else editor.replaceLine(line, savedLine);
      closeSheet();
    }
    function removeLine(): void {
      editor.removeLine(line);
      closeSheet();
    }
    return (
      <OrderLineSheet
        line={line}
        isReceipt={isReceipt}
        createLine={editor.createLine}
        onSave={saveLine}
        onRemove={isNew ? undefined : removeLine}
        onClose={closeSheet}
      />
    );
  }

  const sectionActions = (
    <Row>
      {onSuggest && (
        <Badge
          tone="accent"
          icon="lightbulb-outline"
          label={t('purchasing.editor.suggestShort')}
          onPress={onSuggest}
        />
      )}
      <Badge tone="accent" icon="plus" label={t('common.add')} onPress={openSearch} />
    </Row>
  );

  return (
    <>
      <CardList
        items={lines}
        getKey={getOrderLineKey}
        renderRow={(line) => (
          <OrderLineRow
            line={line}
            orderedLine={findMatchingOrderLine(orderedLines ?? [], {
              ...line,
              expiryDate: undefined,
            })}
            lastCostCents={isReceipt ? editor.findDifferentCost(line) : undefined}
            onEdit={() => setSheet({ name: 'line', line, isNew: false })}
            onStep={(step) => editor.changeLineQuantity(line, step)}
          />
        )}
        header={
          <Column>
            {children}
            {lines.length > 0 && (
              <Section
                title={t('inventory.productCount', { count: lines.length })}
                action={sectionActions}
              />
            )}
          </Column>
        }
        footer={footer}
        empty={
          <EmptyState
            icon="package-variant"
            title={t('purchasing.lines.emptyTitle')}
            message={t('purchasing.lines.emptyMessage')}
          >
            <Button
              variant="secondary"
              icon="plus"
              label={t('purchasing.lines.add')}
              onPress={openSearch}
            />
            {onSuggest && (
              <Button
                variant="secondary"
                icon="lightbulb-outline"
                label={t('purchasing.editor.suggest')}
                onPress={onSuggest}
              />
            )}
          </EmptyState>
        }
      />
      {sheet?.name === 'search' && (
        <ProductSearchSheet
          title={t('purchasing.lines.add')}
          onSelect={selectProduct}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'line' && renderLineSheet(sheet.line, sheet.isNew)}
    </>
  );
}

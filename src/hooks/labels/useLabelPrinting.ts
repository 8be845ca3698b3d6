import { buildLabelSheets, createBarcodeGenerator, type Ticket } from '@marchante/domain';
import { useEffect, useState } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import { findLabelBarcode } from '@/store/labels/labelBarcodes';
import { buildLabelTicket, prepareLabels } from '@/store/labels/labelTickets';

import type { LabelSelection } from './useLabelSelection';
import { useWorkspace } from '../appContext';
import { useTicketPrinting } from '../printing/useTicketPrinting';
import { useAction } from '../useAction';

export type LabelOutput = 'printSheets' | 'sharePdf' | 'receiptPrinter';

export function useLabelPrinting({ products, counts }: LabelSelection, onPrinted: () => void) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { sharing } = workspace.services;
  const { printTickets } = useTicketPrinting();

  const outputs: Record<LabelOutput, (labels: Ticket[]) => Promise<void>> = {
    printSheets: (labels) => sharing.print(buildLabelSheets(labels)),
    sharePdf: (labels) =>
      sharing.sharePdf({ ...buildLabelSheets(labels), fileName: `${t('labels.fileName')}.pdf` }),
    receiptPrinter: printTickets,
  };
  const { run, isRunning, errorMessage } = useAction(async (output: LabelOutput) => {
    await outputs[output](await prepareLabels(workspace, products, counts));
    onPrinted();
  }, 'inline');

  return {
    printLabels: run,
    isPrinting: isRunning,
    errorMessage,
    newBarcodeCount: products.filter((product) => !findLabelBarcode(workspace, product)).length,
  };
}

/** The first label of the selection. A product without a code shows an unsaved one. */
export function useLabelPreview({ products: [product] }: LabelSelection): Ticket | undefined {
  const workspace = useWorkspace();
  const [ticket, setTicket] = useState<Ticket>();
  useEffect(() => {
    if (!product) return;
    const barcode =
      findLabelBarcode(workspace, product) ??
      createBarcodeGenerator(workspace.getPhoneLetter(), [])(product.id);
    buildLabelTicket(product, barcode).then(setTicket, console.warn);
  }, [workspace, product]);
  return ticket;
}

import { usePairedPrinter } from '@/hooks/printing/usePairedPrinter';

import { PairedPrinterSettings } from './PairedPrinterSettings';
import { PrinterSearch } from './PrinterSearch';

export function PrinterSettingsScreen() {
  const printer = usePairedPrinter();
  return printer ? <PairedPrinterSettings printer={printer} /> : <PrinterSearch />;
}

import { getErrorMessage } from '@/i18n/errorMessages';
import { useTranslation } from '@/i18n/useTranslation';

import { useServices } from '../appContext';
import { useBarcodeLookup, type BarcodeMatch } from '../catalog/useBarcodeLookup';
import { useFeedback } from '../useFeedback';

/** Error handling for rapid input. Unlike `useAction`, it never drops a quick second tap or scan. */
export function useScanFeedback() {
  const { t } = useTranslation();
  const { device } = useServices();
  const { showToast } = useFeedback();
  const findByBarcode = useBarcodeLookup();

  function refuseInput(message: string): void {
    device.vibrate('error');
    showToast({ message });
  }

  return {
    refuseInput,

    reportFailure: (write: Promise<unknown>) =>
      void write.catch((error) => refuseInput(getErrorMessage(t, error))),

    /** Returns a scan handler that passes on a known barcode and reports an unknown one. */
    createScanHandler: (onMatch: (match: BarcodeMatch) => void) => (barcode: string) => {
      const match = findByBarcode(barcode);
      if (!match) return refuseInput(t('common.unknownBarcode', { barcode }));
      device.vibrate('scan');
      onMatch(match);
    },
  };
}

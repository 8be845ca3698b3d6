import { getErrorCode, type Ticket } from '@marchante/domain';

import { getErrorMessage } from '@/i18n/errorMessages';
import { useTranslation } from '@/i18n/useTranslation';
import type { PairedPrinter } from '@/store/preferencesStore';
import { openCashDrawer, printOnPrinter } from '@/store/printing/printJobs';

import { useAppContext, usePreferences } from '../appContext';
import { useFeedback } from '../useFeedback';

export type { PairedPrinter };

export const usePairedPrinter = () => usePreferences((state) => state.printer);

/** Sends to the paired printer, if there is one. Neither action rejects: a failure shows as a toast. */
export function usePrinterActions() {
  const { t } = useTranslation();
  const { printerLink, preferencesStore } = useAppContext();
  const { showToast } = useFeedback();

  function describeFailure(error: unknown): string {
    if (getErrorCode(error) === 'unknown') console.error(error);
    return getErrorMessage(t, error);
  }

  async function sendTickets(tickets: readonly Ticket[]): Promise<void> {
    const { printer } = preferencesStore.getState();
    const failure = printer && (await printOnPrinter(printerLink, printer, tickets));
    if (!failure) return;
    showToast({
      message: t('printing.notPrinted', { reason: describeFailure(failure.error) }),
      action: { label: t('common.retry'), onPress: () => sendTickets(failure.unprintedTickets) },
    });
  }

  async function openDrawer(): Promise<void> {
    const { printer } = preferencesStore.getState();
    if (!printer) return;
    await openCashDrawer(printerLink, printer).catch((error: unknown) =>
      showToast({ message: t('printing.drawerNotOpened', { reason: describeFailure(error) }) }),
    );
  }

  return { sendTickets, openDrawer };
}

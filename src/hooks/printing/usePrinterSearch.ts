import { useEffect, useRef, useState } from 'react';

import type { BluetoothDevice } from '@/services/bluetooth/types';
import { advertisesPrinting } from '@/store/printing/printerProfiles';

import { useServices } from '../appContext';
import { useAction } from '../useAction';

const SCAN_DURATION_MS = 12_000;

/** Lists the Bluetooth devices nearby. No Bluetooth call is made before `search`. */
export function usePrinterSearch() {
  const { bluetooth } = useServices();
  const [devices, setDevices] = useState<BluetoothDevice[]>();
  const scanController = useRef<AbortController>(undefined);
  const stopSearch = () => scanController.current?.abort();
  useEffect(() => stopSearch, []);

  const addDevice = (device: BluetoothDevice) =>
    setDevices((found = []) =>
      found.some(({ id }) => id === device.id) ? found : [...found, device],
    );

  const { run, isRunning, errorMessage, errorCode } = useAction(async () => {
    const controller = new AbortController();
    scanController.current = controller;
    setDevices(undefined);
    await bluetooth.requestAccess();
    setDevices([]);
    const timer = setTimeout(() => controller.abort(), SCAN_DURATION_MS);
    await bluetooth.scan(addDevice, controller.signal).finally(() => clearTimeout(timer));
  }, 'inline');

  return {
    search: run,
    stopSearch,
    isSearching: isRunning,
    hasSearched: devices !== undefined,
    errorMessage,
    isDenied: errorCode === 'bluetooth_denied',
    printers: devices?.filter(advertisesPrinting) ?? [],
    /** Some printers advertise no service, so these can be printers too. */
    otherDevices: devices?.filter((device) => !advertisesPrinting(device)) ?? [],
  };
}

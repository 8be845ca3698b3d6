import type { BluetoothDevice, WritableCharacteristic } from '@/services/bluetooth/types';

/**
 * The services through which the Bluetooth modules of receipt printers take ESC/POS, preferred first. No other
 * characteristic is written to: on an unknown device it could be a setting or a firmware update.
 */
const PRINTER_PROFILES = [
  { serviceId: '18f0', characteristicId: '2af1' },
  {
    serviceId: 'e7810a71-73ae-499d-8c15-faa9aef0c3f2',
    characteristicId: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
  },
  {
    serviceId: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    characteristicId: '49535343-8841-43f4-a8d4-ecbe34729bb3',
  },
  { serviceId: 'ff00', characteristicId: 'ff02' },
  { serviceId: 'ffe0', characteristicId: 'ffe1' },
  { serviceId: 'fff0', characteristicId: 'fff2' },
];

export const advertisesPrinting = ({ serviceIds }: BluetoothDevice) =>
  PRINTER_PROFILES.some(({ serviceId }) => serviceIds.includes(serviceId));

export function findPrintCharacteristic(
  characteristics: readonly WritableCharacteristic[],
): WritableCharacteristic | undefined {
  return PRINTER_PROFILES.flatMap((profile) =>
    characteristics.filter(
      ({ serviceId, characteristicId }) =>
        serviceId === profile.serviceId && characteristicId === profile.characteristicId,
    ),
  )[0];
}

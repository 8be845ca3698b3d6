import { AppError } from '@marchante/domain';
import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import type { Characteristic, default as BleManager } from 'react-native-ble-manager';

import type { BluetoothService, WritableCharacteristic } from './types';

type Manager = typeof BleManager;

const ANDROID_12_API_LEVEL = 31;
const LOW_LATENCY_SCAN_MODE = 2;
const REQUESTED_MTU = 185;
const DEFAULT_MTU = 23;
const ATT_HEADER_LENGTH = 3;
const TRANSIENT_STATES = ['unknown', 'resetting', 'turning_on'];

const isAndroid = () => Platform.OS === 'android';

/** Before Android 12, a scan needs the location permission and a connection needs none. */
function listPermissions(use: 'scan' | 'connect'): Permission[] {
  if (!isAndroid()) return [];
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  if (Number(Platform.Version) >= ANDROID_12_API_LEVEL) return [BLUETOOTH_SCAN, BLUETOOTH_CONNECT];
  return use === 'scan' ? [ACCESS_FINE_LOCATION] : [];
}

/** On Android, a Bluetooth call without its permission throws a SecurityException that closes the app. */
async function assertPermitted(use: 'scan' | 'connect'): Promise<void> {
  for (const permission of listPermissions(use))
    if (!(await PermissionsAndroid.check(permission))) throw new AppError('bluetooth_denied');
}

async function startManager(): Promise<Manager> {
  const { default: manager } = await import('react-native-ble-manager');
  await manager.start({ showAlert: false }).catch((cause: unknown) => {
    throw new AppError('bluetooth_unsupported', { cause });
  });
  return manager;
}

/** iOS reports `unknown` just after the start, and until the user answers its permission dialog. */
function waitForState(manager: Manager): Promise<string> {
  return new Promise((resolve) => {
    const subscription = manager.onDidUpdateState(({ state }) => {
      if (TRANSIENT_STATES.includes(state)) return;
      subscription.remove();
      resolve(state);
    });
    // It emits the current state.
    void manager.checkState();
  });
}

async function assertRadioOn(manager: Manager): Promise<void> {
  const state = await waitForState(manager);
  if (state === 'unauthorized') throw new AppError('bluetooth_denied');
  if (state === 'unsupported') throw new AppError('bluetooth_unsupported');
  if (state !== 'on') throw new AppError('bluetooth_off');
}

async function negotiateWriteLength(manager: Manager, deviceId: string): Promise<number> {
  // iOS negotiates the MTU by itself. Its limit for writes with a response counts on long writes, which printers lack.
  if (!isAndroid()) return manager.getMaximumWriteValueLengthForWithoutResponse(deviceId);
  const mtu = await manager.requestMTU(deviceId, REQUESTED_MTU).catch(() => DEFAULT_MTU);
  return mtu - ATT_HEADER_LENGTH;
}

const listWritable = (characteristics: Characteristic[]): WritableCharacteristic[] =>
  characteristics
    .filter(({ properties }) => properties.Write || properties.WriteWithoutResponse)
    .map(({ service, characteristic, properties }) => ({
      serviceId: service,
      characteristicId: characteristic,
      hasResponse: Boolean(properties.Write),
    }));

/** Loads the native module on first use: starting it is what makes iOS ask for the permission. */
export function createBleManagerBluetooth(): BluetoothService {
  let starting: Promise<Manager> | undefined;
  const getManager = () => (starting ??= startManager());

  async function getReadyManager(use: 'scan' | 'connect'): Promise<Manager> {
    await assertPermitted(use);
    const manager = await getManager();
    await assertRadioOn(manager);
    return manager;
  }

  return {
    async requestAccess() {
      if (isAndroid()) {
        await PermissionsAndroid.requestMultiple(listPermissions('scan'));
        await assertPermitted('scan');
        // It rejects when the user declines, which the state then shows.
        await (await getManager()).enableBluetooth().catch(() => undefined);
      }
      await getReadyManager('scan');
    },

    async scan(onDevice, signal) {
      const manager = await getReadyManager('scan');
      if (signal.aborted) return;
      const subscription = manager.onDiscoverPeripheral(({ id, name, advertising }) => {
        const deviceName = advertising.localName ?? name;
        const serviceIds = (advertising.serviceUUIDs ?? []).map((uuid) => uuid.toLowerCase());
        if (deviceName) onDevice({ id, name: deviceName, serviceIds });
      });
      const aborting = new Promise((resolve) => signal.addEventListener('abort', resolve));
      try {
        await manager.scan({ scanMode: LOW_LATENCY_SCAN_MODE });
        await aborting;
      } finally {
        subscription.remove();
        await manager.stopScan();
      }
    },

    async connect(deviceId) {
      const manager = await getReadyManager('connect');
      await manager.connect(deviceId);
      const { characteristics = [] } = await manager.retrieveServices(deviceId);
      return {
        characteristics: listWritable(characteristics),
        maxWriteLength: await negotiateWriteLength(manager, deviceId),
        write: ({ serviceId, characteristicId, hasResponse }, bytes) =>
          manager[hasResponse ? 'write' : 'writeWithoutResponse'](
            deviceId,
            serviceId,
            characteristicId,
            [...bytes],
            bytes.length,
          ),
      };
    },

    async disconnect(deviceId) {
      // It rejects for a device that was never connected.
      await starting?.then((manager) => manager.disconnect(deviceId)).catch(() => undefined);
    },
  };
}

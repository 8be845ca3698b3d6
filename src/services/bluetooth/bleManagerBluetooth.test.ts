import { PermissionsAndroid, Platform } from 'react-native';
import manager from 'react-native-ble-manager';

import { createBleManagerBluetooth } from './bleManagerBluetooth';

jest.mock('react-native', () => ({
  Platform: {},
  PermissionsAndroid: {
    PERMISSIONS: {
      BLUETOOTH_SCAN: 'scan',
      BLUETOOTH_CONNECT: 'connect',
      ACCESS_FINE_LOCATION: 'location',
    },
  },
}));
jest.mock('react-native-ble-manager', () => ({ __esModule: true, default: {} }));

const CHARACTERISTICS = [
  { service: '18f0', characteristic: '2af0', properties: { Notify: 'Notify' } },
  {
    service: '18f0',
    characteristic: '2af1',
    properties: { WriteWithoutResponse: 'WriteWithoutResponse' },
  },
];

let emitState;

function createBluetooth({ OS = 'android', Version = 34, isGranted = true, state = 'on' } = {}) {
  Object.assign(Platform, { OS, Version });
  Object.assign(PermissionsAndroid, { check: async () => isGranted, requestMultiple: jest.fn() });
  Object.assign(manager, {
    start: jest.fn(async () => {}),
    enableBluetooth: jest.fn(async () => {}),
    onDidUpdateState(listener) {
      emitState = (newState) => listener({ state: newState });
      return { remove() {} };
    },
    checkState: async () => emitState(state),
    connect: jest.fn(),
    retrieveServices: async () => ({ characteristics: CHARACTERISTICS }),
    requestMTU: async () => 103,
    writeWithoutResponse: jest.fn(),
  });
  return createBleManagerBluetooth();
}

test('the native module stays stopped until its first use', () => {
  createBluetooth();

  expect(manager.start).not.toHaveBeenCalled();
});

test.each([
  [30, ['location']],
  [31, ['scan', 'connect']],
])('Android API %i is asked for %j', async (Version, expectedPermissions) => {
  await createBluetooth({ Version }).requestAccess();

  expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
});

test('without the permission, a connection fails before any native call or dialog', async () => {
  const connecting = createBluetooth({ isGranted: false }).connect('id');

  await expect(connecting).rejects.toMatchObject({ code: 'bluetooth_denied' });
  expect(manager.start).not.toHaveBeenCalled();
  expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
});

test("iOS's state is read after the user answers its dialog", async () => {
  const requesting = createBluetooth({ OS: 'ios', state: 'unknown' }).requestAccess();
  await new Promise((resolve) => setTimeout(resolve));
  emitState('unauthorized');

  await expect(requesting).rejects.toMatchObject({ code: 'bluetooth_denied' });
});

test('a scan with the radio off fails, where the library would never resolve', async () => {
  const scanning = createBluetooth({ state: 'off' }).scan(() => {}, new AbortController().signal);

  await expect(scanning).rejects.toMatchObject({ code: 'bluetooth_off' });
});

test('a write is as long as the MTU allows', async () => {
  expect(await createBluetooth().connect('id')).toMatchObject({ maxWriteLength: 100 });
});

test('a characteristic is written in its own mode, with a plain array that the library does not split', async () => {
  const { characteristics, write } = await createBluetooth().connect('id');
  await write(characteristics[0], Uint8Array.of(1, 2, 3));

  expect(manager.writeWithoutResponse).toHaveBeenCalledWith('id', '18f0', '2af1', [1, 2, 3], 3);
});

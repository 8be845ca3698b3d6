export interface BluetoothDevice {
  /** The MAC address on Android, and a UUID of this phone's own on iOS. */
  id: string;
  name: string;
  /** The services that it advertises, which can be fewer than it has. */
  serviceIds: string[];
}

/** UUIDs are in lower case, and a standard one has its four-digit form. */
export interface WritableCharacteristic {
  serviceId: string;
  characteristicId: string;
  /** Whether the device acknowledges each write. */
  hasResponse: boolean;
}

export interface BluetoothConnection {
  characteristics: WritableCharacteristic[];
  /** The most bytes that one write carries. */
  maxWriteLength: number;
  write(characteristic: WritableCharacteristic, bytes: Uint8Array): Promise<void>;
}

/**
 * Bluetooth LE. Without the permission or the radio, a method rejects with `bluetooth_denied`, `bluetooth_off` or
 * `bluetooth_unsupported`. `connect` and `write` never settle for some absent devices, so the caller sets a timeout.
 */
export interface BluetoothService {
  /** Asks for the permission and, on Android, to turn the radio on. No other method shows a dialog. */
  requestAccess(): Promise<void>;
  /** Reports nearby devices that have a name, some of them repeatedly, until `signal` aborts. */
  scan(onDevice: (device: BluetoothDevice) => void, signal: AbortSignal): Promise<void>;
  connect(deviceId: string): Promise<BluetoothConnection>;
  /** Also cancels a pending `connect`. Never rejects. */
  disconnect(deviceId: string): Promise<void>;
}

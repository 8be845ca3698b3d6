import type {
  BluetoothConnection,
  BluetoothDevice,
  BluetoothService,
  WritableCharacteristic,
} from '@/services/bluetooth/types';
import { AppError, type PaperWidthMm } from '@marchante/domain';

import { EscPosDecoder, type PrinterOutput } from './EscPosDecoder';

export const FAKE_PRINTER: BluetoothDevice = {
  id: '66:22:B3:0A:51:7C',
  name: 'MTP-II',
  serviceIds: ['18f0'],
};
export const FAKE_HEADPHONES: BluetoothDevice = {
  id: '4C:87:5D:21:90:E3',
  name: 'Audífonos BT-20',
  serviceIds: ['180f'],
};
const DEVICE_NAME_CHARACTERISTIC = {
  serviceId: '1800',
  characteristicId: '2a00',
  hasResponse: true,
};

const sleep = (durationMs: number) => new Promise((resolve) => setTimeout(resolve, durationMs));

/** A phone's Bluetooth with a receipt printer and headphones in range. Its public fields control its behavior. */
export class FakePrinter {
  radio: 'on' | 'off' | 'denied' | 'unsupported' = 'on';
  /** A printer that is off, out of range or connected to another phone neither advertises nor responds. */
  isOn = true;
  paperWidthMm: PaperWidthMm = 58;
  maxWriteLength = 20;
  hasResponse = true;
  /** The time that each write takes. */
  delayMs = 0;
  /** The link drops once, after this many more writes. */
  writeCountUntilDrop = Infinity;

  readonly outputs: PrinterOutput[] = [];
  connectionCount = 0;
  private connection: BluetoothConnection | undefined;
  private isWriting = false;

  constructor(private readonly onOutput?: (output: PrinterOutput) => void) {}

  get isConnected(): boolean {
    return this.connection !== undefined;
  }

  /** The printed text, with `[cut]`, `[pulse]` and `[barcode]` for the rest. */
  get lines(): string[] {
    return this.outputs.map((output) =>
      output.type === 'text' ? output.text : `[${output.type}]`,
    );
  }

  readonly bluetooth: BluetoothService = {
    requestAccess: async () => this.assertRadioOn(),
    scan: async (onDevice, signal) => {
      this.assertRadioOn();
      if (signal.aborted) return;
      onDevice(FAKE_HEADPHONES);
      if (this.isOn) onDevice(FAKE_PRINTER);
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
    },
    connect: async (deviceId) => {
      this.assertRadioOn();
      if (deviceId === FAKE_HEADPHONES.id) return this.connectHeadphones();
      // On iOS, a connection attempt has no timeout.
      if (deviceId !== FAKE_PRINTER.id || !this.isOn) return new Promise(() => undefined);
      return (this.connection ??= this.connectPrinter());
    },
    disconnect: async (deviceId) => {
      if (deviceId === FAKE_PRINTER.id) this.connection = undefined;
    },
  };

  private assertRadioOn(): void {
    if (this.radio !== 'on') throw new AppError(`bluetooth_${this.radio}`);
  }

  private connectHeadphones(): BluetoothConnection {
    return {
      characteristics: [DEVICE_NAME_CHARACTERISTIC],
      maxWriteLength: 20,
      write: () => Promise.reject(new Error('The write renamed the headphones')),
    };
  }

  private connectPrinter(): BluetoothConnection {
    this.connectionCount++;
    this.isWriting = false;
    const decoder = new EscPosDecoder(this.paperWidthMm, (output) => {
      this.outputs.push(output);
      this.onOutput?.(output);
    });
    const connection: BluetoothConnection = {
      characteristics: [
        DEVICE_NAME_CHARACTERISTIC,
        { serviceId: '18f0', characteristicId: '2af1', hasResponse: this.hasResponse },
      ],
      maxWriteLength: this.maxWriteLength,
      write: async (characteristic, bytes) => {
        this.assertWritable(characteristic, bytes);
        this.isWriting = true;
        await (this.delayMs > 0 && sleep(this.delayMs));
        this.isWriting = false;
        this.dropLinkWhenDue();
        if (this.connection !== connection) throw new Error('Device disconnected');
        decoder.write(bytes);
      },
    };
    return connection;
  }

  private assertWritable({ characteristicId }: WritableCharacteristic, bytes: Uint8Array): void {
    if (characteristicId !== '2af1') throw new Error(`${characteristicId} takes no print data`);
    if (this.isWriting) throw new Error('The previous write is still in progress');
    if (bytes.length > this.maxWriteLength)
      throw new Error(`${bytes.length} bytes exceed maxWriteLength ${this.maxWriteLength}`);
  }

  private dropLinkWhenDue(): void {
    const isDropDue = this.writeCountUntilDrop-- === 0;
    if (isDropDue || !this.isOn || this.radio !== 'on') this.connection = undefined;
  }
}

import { AppError } from '@marchante/domain';
import PQueue from 'p-queue';
import pTimeout, { TimeoutError } from 'p-timeout';

import type { BluetoothConnection, WritableCharacteristic } from '@/services/bluetooth/types';
import type { Services } from '@/services/types';

import { findPrintCharacteristic } from './printerProfiles';

const CONNECT_TIMEOUT_MS = 6000;
/** A printer withholds its response while its buffer is full. */
const WRITE_TIMEOUT_MS = 10_000;
/** A printer accepts one connection. Shorter than `CONNECT_TIMEOUT_MS`, so that another phone's attempt succeeds. */
const IDLE_TIMEOUT_MS = 3000;
/** Cheap printers drop longer writes, whatever MTU they agree to. */
const MAX_CHUNK_LENGTH = 100;
/** Without responses, only this rate of 1,000 bytes a second keeps the printer's buffer from overflowing. */
const UNACKNOWLEDGED_MS_PER_BYTE = 1;

interface Channel {
  deviceId: string;
  connection: BluetoothConnection;
  characteristic: WritableCharacteristic;
}

/** The phone's one connection to a printer. It connects on demand, and sends one message at a time. */
export class PrinterLink {
  private readonly queue = new PQueue({ concurrency: 1 });
  private channel: Channel | undefined;
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly services: Pick<Services, 'bluetooth' | 'device'>) {}

  /** Rejects with an AppError unless `deviceId` is a printer within range. */
  verify(deviceId: string): Promise<void> {
    return this.send(deviceId, new Uint8Array());
  }

  /**
   * Resolves once `bytes` are written, and rejects with an AppError. After a disconnection it reconnects once and
   * resends them all, because the printer may have lost any part. A message that is dequeued after `maxDelayMs` is
   * dropped.
   */
  send(deviceId: string, bytes: Uint8Array, maxDelayMs = Infinity): Promise<void> {
    const { device } = this.services;
    const deadlineMs = device.getUptimeMs() + maxDelayMs;
    const sendOnce = () =>
      this.runWithChannel(deviceId, async (channel) => {
        if (device.getUptimeMs() <= deadlineMs) await this.writeChunks(channel, bytes);
      });
    const retryUnlessTimedOut = (error: AppError) =>
      error.cause instanceof TimeoutError ? Promise.reject(error) : sendOnce();
    return this.queue.add(() => sendOnce().catch(retryUnlessTimedOut));
  }

  private async runWithChannel(deviceId: string, run: (channel: Channel) => Promise<void>) {
    clearTimeout(this.idleTimer);
    if (this.channel?.deviceId !== deviceId) await this.closeChannel();
    try {
      this.channel ??= await pTimeout<Channel>(this.openChannel(deviceId), {
        milliseconds: CONNECT_TIMEOUT_MS,
      });
      await run(this.channel);
    } catch (cause) {
      this.channel = undefined;
      await this.services.bluetooth.disconnect(deviceId);
      throw cause instanceof AppError ? cause : new AppError('printer_unreachable', { cause });
    }
    this.idleTimer = setTimeout(() => this.queue.add(() => this.closeChannel()), IDLE_TIMEOUT_MS);
  }

  private async openChannel(deviceId: string): Promise<Channel> {
    const connection = await this.services.bluetooth.connect(deviceId);
    const characteristic = findPrintCharacteristic(connection.characteristics);
    if (!characteristic) throw new AppError('printer_unsupported');
    return { deviceId, connection, characteristic };
  }

  private async closeChannel(): Promise<void> {
    if (!this.channel) return;
    const { deviceId } = this.channel;
    this.channel = undefined;
    await this.services.bluetooth.disconnect(deviceId);
  }

  private async writeChunks({ connection, characteristic }: Channel, bytes: Uint8Array) {
    const chunkLength = Math.min(connection.maxWriteLength, MAX_CHUNK_LENGTH);
    for (let offset = 0; offset < bytes.length; offset += chunkLength) {
      const chunk = bytes.subarray(offset, offset + chunkLength);
      await pTimeout(connection.write(characteristic, chunk), { milliseconds: WRITE_TIMEOUT_MS });
      if (!characteristic.hasResponse)
        await this.services.device.sleep(chunk.length * UNACKNOWLEDGED_MS_PER_BYTE);
    }
  }
}

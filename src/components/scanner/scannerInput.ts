/** A scan without Enter or Tab ends after this long without a key. */
export const SCAN_PAUSE_MS = 300;
/** A Bluetooth scanner sends a key about every 30 ms, and a fast typist every 120 ms. */
const MAX_MEAN_KEY_INTERVAL_MS = 75;
/** A slow phone can deliver a typed word's keys at once, so in a visible field a scan must also look like a code. */
const CODE_PATTERN = /^(?=.*\d{3})\S{6,}$/;
const MIN_HIDDEN_SCAN_LENGTH = 3;

export type ScanHandler = (text: string) => void;

/** A text field that keys arrive in. */
export interface KeySource {
  isHidden: boolean;
  /** Takes a scan's keys out of the field again. */
  removeKeys(): void;
}

interface KeySequence {
  text: string;
  startMs: number;
  endMs: number;
  /** By field, as of its first key. The focus can move in the middle of a scan. */
  sources: Map<object, KeySource>;
}

function isScan({ text, startMs, endMs, sources }: KeySequence): boolean {
  if ((endMs - startMs) / text.length > MAX_MEAN_KEY_INTERVAL_MS) return false;
  const isHidden = [...sources.values()].every((source) => source.isHidden);
  return isHidden ? text.length >= MIN_HIDDEN_SCAN_LENGTH : CODE_PATTERN.test(text);
}

/** A USB or Bluetooth scanner is a keyboard. This distinguishes its keys from typing by their speed, in any field. */
export class ScannerInput {
  private readonly handlers: ScanHandler[] = [];
  private sequence: KeySequence | undefined;
  private pauseTimer: ReturnType<typeof setTimeout> | undefined;

  /** The latest handler gets the scans. Without a handler, keys stay in their field. Returns its removal. */
  addHandler(handler: ScanHandler): () => void {
    this.handlers.push(handler);
    return () => {
      this.handlers.splice(this.handlers.indexOf(handler), 1);
      if (this.handlers.length === 0) this.discardKeys();
    };
  }

  addKeys(keys: string, field: object, source: KeySource): void {
    if (this.handlers.length === 0) return;
    const nowMs = performance.now();
    this.sequence ??= { text: '', startMs: nowMs, endMs: nowMs, sources: new Map() };
    this.sequence.text += keys;
    this.sequence.endMs = nowMs;
    if (!this.sequence.sources.has(field)) this.sequence.sources.set(field, source);

    clearTimeout(this.pauseTimer);
    this.pauseTimer = setTimeout(() => {
      // After a long render the timer can run before keys that are already waiting, which then cancel this one.
      this.pauseTimer = setTimeout(() => this.endSequence());
    }, SCAN_PAUSE_MS);
  }

  /** Returns whether the keys since the last pause were a scan, which has then left its fields for the handler. */
  endSequence(): boolean {
    const { sequence } = this;
    this.discardKeys();
    if (!sequence || !isScan(sequence)) return false;
    for (const source of sequence.sources.values()) source.removeKeys();
    this.submitScan(sequence.text);
    return true;
  }

  submitScan(text: string): void {
    if (text.trim()) this.handlers.at(-1)?.(text.trim());
  }

  discardKeys(): void {
    clearTimeout(this.pauseTimer);
    this.sequence = undefined;
  }
}

export const scannerInput = new ScannerInput();

export interface SoundService {
  /** Never fails: a scan counts also when the phone cannot play. */
  playBeep(): void;
}

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Runs a task one call at a time, and again with exponential backoff after it fails. */
export class RetryingTask {
  private currentRun: Promise<void> | undefined;
  private isRunRequested = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isEnabled = false;

  constructor(private readonly task: () => Promise<void>) {}

  /** Enabling runs the task. Disabling cancels its retries. */
  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) return;
    this.isEnabled = isEnabled;
    this.failureCount = 0;
    this.cancelRetry();
    void this.runNow();
  }

  /** Runs the task unless a retry is already scheduled. */
  requestRun(): void {
    if (!this.retryTimer) void this.runNow();
  }

  /** Resolves, never rejecting, after a run that started no earlier than this call. */
  runNow(): Promise<void> {
    this.isRunRequested = this.isEnabled;
    if (this.isRunRequested) this.currentRun ??= this.runWhileRequested();
    return this.currentRun ?? Promise.resolve();
  }

  scheduleRetry(): void {
    if (!this.isEnabled || this.retryTimer) return;
    this.scheduleRun(Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount++, MAX_RETRY_DELAY_MS));
  }

  scheduleRun(delayMs: number): void {
    if (this.isEnabled) this.retryTimer ??= setTimeout(() => void this.runNow(), delayMs);
  }

  private async runWhileRequested(): Promise<void> {
    while (this.isRunRequested) {
      this.isRunRequested = false;
      this.cancelRetry();
      await this.task().then(
        () => (this.failureCount = 0),
        () => this.scheduleRetry(),
      );
    }
    this.currentRun = undefined;
  }

  private cancelRetry(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
  }
}

import { MINUTE_MS } from '@marchante/domain';

const BURST_DOWNLOAD_COUNT = 5;
const REFILL_INTERVAL_MS = 20 * MINUTE_MS;

/**
 * A token bucket for downloads. Each one is billed about a hundred reads even when nothing has changed, so a
 * connection that keeps dropping must not start one at every return.
 */
export class DownloadBudget {
  /** The uptime at which the bucket is full again. */
  private fullAtMs = 0;
  private hasFreeDownload = false;

  constructor(private readonly getUptimeMs: () => number) {}

  /** Exempts the next download, which the user has asked for. */
  grantDownload(): void {
    this.hasFreeDownload = true;
  }

  getWaitMs(): number {
    const availableAtMs = this.fullAtMs - (BURST_DOWNLOAD_COUNT - 1) * REFILL_INTERVAL_MS;
    return this.hasFreeDownload ? 0 : Math.max(availableAtMs - this.getUptimeMs(), 0);
  }

  spendDownload(): void {
    if (!this.hasFreeDownload)
      this.fullAtMs = Math.max(this.fullAtMs, this.getUptimeMs()) + REFILL_INTERVAL_MS;
    this.hasFreeDownload = false;
  }
}

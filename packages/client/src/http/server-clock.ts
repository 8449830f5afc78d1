import type { Clock } from '../ports';

/** Smaller differences are network latency. */
const OFFSET_TOLERANCE_MS = 5000;

/** The device's clock, corrected by the last known offset to the server's. */
export class ServerClock {
  constructor(
    private readonly clock: Clock,
    private offsetMs: number,
    private readonly saveOffset: (offsetMs: number) => void,
  ) {}

  getTime(): number {
    return this.clock.getTime() + this.offsetMs;
  }

  observeServerTime(serverTimeMs: number): void {
    if (Math.abs(serverTimeMs - this.getTime()) <= OFFSET_TOLERANCE_MS) return;
    this.offsetMs = serverTimeMs - this.clock.getTime();
    this.saveOffset(this.offsetMs);
  }
}

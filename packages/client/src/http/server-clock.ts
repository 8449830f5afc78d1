import type { Clock } from '../ports';

/** Smaller differences are network latency. */
const OFFSET_TOLERANCE_MS = 5000;

/** The device's clock, corrected by the last known offset to the server's. */
export class ServerClock {
  /** A server time that is known to have passed. */
  private minTimeMs = 0;

  constructor(
    private readonly clock: Clock,
    private offsetMs: number,
    private readonly saveOffset: (offsetMs: number) => void,
  ) {}

  /** Stays at the last known server time while the device's clock has been set back before it. */
  getTime(): number {
    const timeMs = this.clock.getTime() + this.offsetMs;
    return timeMs < this.minTimeMs - OFFSET_TOLERANCE_MS ? this.minTimeMs : timeMs;
  }

  observePastTime(serverTimeMs: number): void {
    this.minTimeMs = Math.max(this.minTimeMs, serverTimeMs);
  }

  observeServerTime(serverTimeMs: number): void {
    this.minTimeMs = serverTimeMs;
    const offsetMs = serverTimeMs - this.clock.getTime();
    if (Math.abs(offsetMs - this.offsetMs) <= OFFSET_TOLERANCE_MS) return;
    this.offsetMs = offsetMs;
    this.saveOffset(this.offsetMs);
  }
}

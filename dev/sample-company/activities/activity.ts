import type { BranchSession } from '../branch-session';

export interface SampleDay {
  /** The branch's calendar date, `YYYY-MM-DD`. */
  date: string;
  /** 0 for today. */
  daysAgo: number;
}

/** Work that each branch does every day. Today includes only the activities before noon. */
export interface Activity {
  /** The branch's local time, `HH:MM`. */
  startTime: string;
  run: (session: BranchSession, day: SampleDay) => Promise<void>;
}

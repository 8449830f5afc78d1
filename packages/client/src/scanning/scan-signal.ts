import type { ScanOutcome } from './scan';

/** The sound, vibration and colour that answer a scan. */
export type ScanSignal = 'accepted' | 'notice' | 'refused';

export const SCAN_SIGNALS: Record<ScanOutcome['kind'], ScanSignal> = {
  accepted: 'accepted',
  repeat: 'notice',
  waiting: 'notice',
  refused: 'refused',
  not_on_phone: 'refused',
  manifest_code: 'refused',
  mistyped: 'refused',
  unrecognized: 'refused',
  not_saved: 'refused',
};

import type { ScanSignal } from '@courier/client/scanning/scan-signal';
import type { ScanFeedback } from '@courier/mobile/src/platform/scan-feedback';
import { SCAN_SOUNDS } from '@courier/mobile/src/platform/scan-sounds';

export interface ScanFeedbackControls {
  /** The sounds that the app has played, oldest first. */
  listSounds: () => ScanSignal[];
}

/** Plays the app's sounds in the browser and records them. */
export function createScanFeedbackStandIn(): {
  service: ScanFeedback;
  controls: ScanFeedbackControls;
} {
  const playedSignals: ScanSignal[] = [];
  const players = new Map<ScanSignal, HTMLAudioElement>();

  function playSignal(signal: ScanSignal): void {
    playedSignals.push(signal);
    // A web export resolves an asset to its URL.
    const player = players.get(signal) ?? new Audio(SCAN_SOUNDS[signal] as string);
    players.set(signal, player);
    player.currentTime = 0;
    // Browsers reject playback before the first click.
    player.play().catch(console.warn);
  }

  return { service: { playSignal }, controls: { listSounds: () => [...playedSignals] } };
}

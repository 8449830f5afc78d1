import type { ScanSignal } from '@courier/client/scanning/scan-signal';
import type { AudioMode, AudioPlayer, AudioPlayerOptions, AudioSource } from 'expo-audio';
import type * as Haptics from 'expo-haptics';

export interface ScanFeedback {
  /** Plays the sound and the vibration of `signal`. A failure of one does not stop the other. */
  playSignal: (signal: ScanSignal) => void;
}

type Player = Pick<AudioPlayer, 'play' | 'seekTo'>;

export interface ScanFeedbackOptions {
  audio: {
    createAudioPlayer: (source: AudioSource, options: AudioPlayerOptions) => Player;
    setAudioModeAsync: (mode: Partial<AudioMode>) => Promise<void>;
  };
  haptics: Pick<typeof Haptics, 'notificationAsync' | 'NotificationFeedbackType'>;
  sounds: Record<ScanSignal, AudioSource>;
  reportError: (error: unknown) => void;
}

// A refusal must be audible on a silenced phone, and must not pause a navigation app's voice.
const AUDIO_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  interruptionMode: 'mixWithOthers',
};
// Otherwise iOS deactivates the audio session after each sound, which delays the next one.
const PLAYER_OPTIONS: AudioPlayerOptions = { keepAudioSessionActive: true };
const HAPTIC_TYPES = { accepted: 'Success', notice: 'Warning', refused: 'Error' } as const;

export function createScanFeedback({
  audio,
  haptics,
  sounds,
  reportError,
}: ScanFeedbackOptions): ScanFeedback {
  const players = new Map<ScanSignal, Player>();

  async function playSound(signal: ScanSignal): Promise<void> {
    if (players.size === 0) await audio.setAudioModeAsync(AUDIO_MODE);
    const player = players.get(signal) ?? audio.createAudioPlayer(sounds[signal], PLAYER_OPTIONS);
    players.set(signal, player);
    // A player stays at the end of its sound after playing it.
    await player.seekTo(0);
    player.play();
  }

  return {
    playSignal(signal): void {
      playSound(signal).catch(reportError);
      haptics
        .notificationAsync(haptics.NotificationFeedbackType[HAPTIC_TYPES[signal]])
        .catch(reportError);
    },
  };
}

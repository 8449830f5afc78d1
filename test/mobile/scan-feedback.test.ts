import { createScanFeedback } from '@courier/mobile/src/platform/scan-feedback';
import { expect, test, vi } from 'vitest';

function setUpFeedback() {
  const audibleSounds = [];
  const audio = {
    setAudioModeAsync: vi.fn(async () => undefined),
    // Like expo-audio's player, it is silent when played from the end of its sound.
    createAudioPlayer: vi.fn((source) => {
      let isAtEnd = false;
      return {
        seekTo: async (seconds) => void (isAtEnd = seconds > 0),
        play() {
          if (!isAtEnd) audibleSounds.push(source);
          isAtEnd = true;
        },
      };
    }),
  };
  const haptics = {
    NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
    notificationAsync: vi.fn(async () => undefined),
  };
  const sounds = { accepted: 'accepted.wav', notice: 'notice.wav', refused: 'refused.wav' };
  const reportError = vi.fn();
  const { playSignal } = createScanFeedback({ audio, haptics, sounds, reportError });
  return { playSignal, audibleSounds, audio, haptics, reportError };
}

test.each([
  ['accepted', 'accepted.wav', 'success'],
  ['notice', 'notice.wav', 'warning'],
  ['refused', 'refused.wav', 'error'],
])('the signal %s plays %s with the vibration %s', async (signal, sound, vibration) => {
  const { playSignal, audibleSounds, haptics } = setUpFeedback();
  playSignal(signal);
  await expect.poll(() => audibleSounds).toEqual([sound]);
  expect(haptics.notificationAsync).toHaveBeenCalledExactlyOnceWith(vibration);
});

test('a second scan rewinds the same player', async () => {
  const { playSignal, audibleSounds, audio } = setUpFeedback();
  playSignal('accepted');
  await expect.poll(() => audibleSounds).toHaveLength(1);
  playSignal('accepted');
  await expect.poll(() => audibleSounds).toHaveLength(2);
  expect(audio.createAudioPlayer).toHaveBeenCalledOnce();
});

test('sounds play on a silenced phone without pausing other apps', () => {
  const { playSignal, audio } = setUpFeedback();
  playSignal('refused');
  expect(audio.setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

test('an audio failure is reported and the phone still vibrates', async () => {
  const { playSignal, audio, haptics, reportError } = setUpFeedback();
  const error = new Error('The audio session is unavailable.');
  audio.setAudioModeAsync.mockRejectedValue(error);
  playSignal('accepted');
  await expect.poll(() => reportError).toHaveBeenCalledWith(error);
  expect(haptics.notificationAsync).toHaveBeenCalledOnce();
});

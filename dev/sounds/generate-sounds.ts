// Synthesizes the scanner's sounds into apps/mobile/assets. Run it with `npx tsx`.
import { writeFileSync } from 'node:fs';

const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 28_000;
/** A tone that starts or stops at full amplitude clicks. */
const FADE_SAMPLE_COUNT = 64;

/** A frequency of 0 is silence. */
type Tone = [frequencyHz: number, durationMs: number];

// The sounds differ in rhythm as well as pitch, and stay above what a phone's speaker cuts off.
const SOUNDS: Record<string, Tone[]> = {
  'scan-accepted.wav': [[2400, 100]],
  'scan-notice.wav': [
    [1300, 60],
    [0, 50],
    [1300, 60],
  ],
  'scan-refused.wav': [
    [700, 180],
    [0, 30],
    [500, 340],
  ],
};

function synthesizeTone([frequencyHz, durationMs]: Tone): Buffer {
  const sampleCount = (SAMPLE_RATE_HZ * durationMs) / 1000;
  const samples = Buffer.alloc(sampleCount * BYTES_PER_SAMPLE);
  for (let index = 0; index < sampleCount; index++) {
    const phase = (2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ;
    const gain = Math.min(1, Math.min(index, sampleCount - index) / FADE_SAMPLE_COUNT);
    const level = Math.sin(phase) + Math.sin(3 * phase) / 3;
    samples.writeInt16LE(Math.round(PEAK_AMPLITUDE * gain * level), index * BYTES_PER_SAMPLE);
  }
  return samples;
}

/** Wraps 16-bit mono PCM `samples` in a WAV container. */
function encodeWav(samples: Buffer): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + samples.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size.
  header.writeUInt16LE(1, 20); // PCM.
  header.writeUInt16LE(1, 22); // Channel count.
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

for (const [fileName, tones] of Object.entries(SOUNDS)) {
  const outputUrl = new URL(`../../apps/mobile/assets/${fileName}`, import.meta.url);
  writeFileSync(outputUrl, encodeWav(Buffer.concat(tones.map(synthesizeTone))));
}

// Synthesises the timer's sounds into assets/sounds. Run it with `npm run generate:bells`.
import { sumBy } from 'es-toolkit/math/sumBy';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

interface Overtone {
  /** The frequency as a multiple of the fundamental. */
  ratio: number;
  gain: number;
  /** The time in which the amplitude falls to 1/e. */
  decaySec: number;
}

interface Sound {
  durationSec: number;
  fundamentalHz: number;
  overtones: Overtone[];
  strikeOffsetsSec: number[];
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');
const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const PEAK_SAMPLE_VALUE = 31_000;
const ATTACK_SEC = 0.002;
const FADE_OUT_SEC = 0.25;
const SILENCE_DURATION_SEC = 1;
// Soft clipping raises the average level without raising the peak.
const SOFT_CLIP_DRIVE = 1.8;

// Inharmonic ratios make the tone metallic, and the close pair adds a beat.
const BELL_OVERTONES: Overtone[] = [
  { ratio: 1, gain: 1, decaySec: 0.6 },
  { ratio: 1.007, gain: 0.3, decaySec: 0.7 },
  { ratio: 2.02, gain: 0.7, decaySec: 0.45 },
  { ratio: 2.76, gain: 0.6, decaySec: 0.3 },
  { ratio: 4.07, gain: 0.3, decaySec: 0.15 },
];

const CLAPPER_OVERTONES: Overtone[] = [
  { ratio: 1, gain: 1, decaySec: 0.05 },
  { ratio: 1.47, gain: 0.6, decaySec: 0.03 },
  { ratio: 2.09, gain: 0.4, decaySec: 0.015 },
];

// Most of the energy lies between 0.7 and 4 kHz, where phone speakers and the ear are most efficient.
const SOUNDS: Record<string, Sound> = {
  'start.wav': {
    durationSec: 1.4,
    fundamentalHz: 1180,
    overtones: BELL_OVERTONES,
    strikeOffsetsSec: [0],
  },
  'warning.wav': {
    durationSec: 0.8,
    fundamentalHz: 1900,
    overtones: CLAPPER_OVERTONES,
    strikeOffsetsSec: [0, 0.15, 0.3, 0.45],
  },
  'end.wav': {
    durationSec: 2,
    fundamentalHz: 800,
    overtones: BELL_OVERTONES,
    strikeOffsetsSec: [0, 0.35, 0.7],
  },
};

function calculateStrikeAmplitude({ fundamentalHz, overtones }: Sound, ageSec: number): number {
  if (ageSec < 0) return 0;
  const amplitude = sumBy(
    overtones,
    ({ ratio, gain, decaySec }) =>
      gain * Math.exp(-ageSec / decaySec) * Math.sin(2 * Math.PI * fundamentalHz * ratio * ageSec),
  );
  return amplitude * Math.min(1, ageSec / ATTACK_SEC);
}

/** Returns samples from -1 to 1. */
function synthesizeSamples(sound: Sound): number[] {
  const sampleCount = Math.round(sound.durationSec * SAMPLE_RATE_HZ);
  const samples = Array.from({ length: sampleCount }, (_, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    const amplitude = sumBy(sound.strikeOffsetsSec, (offsetSec) =>
      calculateStrikeAmplitude(sound, timeSec - offsetSec),
    );
    return amplitude * Math.min(1, (sound.durationSec - timeSec) / FADE_OUT_SEC);
  });
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  return samples.map(
    (sample) => Math.tanh((sample / peak) * SOFT_CLIP_DRIVE) / Math.tanh(SOFT_CLIP_DRIVE),
  );
}

/** Encodes `samples` as 16-bit mono PCM. */
function encodeWav(samples: number[]): Buffer {
  const dataBytes = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(WAV_HEADER_BYTES + dataBytes);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataBytes, 40);
  samples.forEach((sample, index) => {
    const byteOffset = WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE;
    wav.writeInt16LE(Math.round(sample * PEAK_SAMPLE_VALUE), byteOffset);
  });
  return wav;
}

function writeWavFile(fileName: string, samples: number[]): void {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), encodeWav(samples));
}

for (const [fileName, sound] of Object.entries(SOUNDS)) {
  writeWavFile(fileName, synthesizeSamples(sound));
}
writeWavFile('silence.wav', new Array<number>(SILENCE_DURATION_SEC * SAMPLE_RATE_HZ).fill(0));

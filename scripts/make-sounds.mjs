// Writes the app's sounds: `node scripts/make-sounds.mjs`. They differ in rhythm as well as pitch, to be told apart in a crowd.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

const RATE = 16_000;

/** Each note is a pitch in hertz and a length in milliseconds. */
const SOUNDS = {
  matched: [[1320, 110]],
  market: [
    [660, 130],
    [990, 220],
  ],
  warning: [
    [520, 120],
    [520, 120],
    [390, 240],
  ],
};

function samplesOf([hertz, ms]) {
  const count = (RATE * ms) / 1000;
  return Array.from({ length: count }, (_, i) => {
    const loudness = Math.min(1, i / 80) * (1 - i / count) ** 1.5;
    const angle = (2 * Math.PI * hertz * i) / RATE;
    return Math.round(18_000 * loudness * (Math.sin(angle) + Math.sin(2 * angle) / 4));
  });
}

/** Mono, 16 bits. */
function wav(samples) {
  const data = Buffer.from(Int16Array.from(samples).buffer);
  const words = (...values) => Buffer.from(Uint32Array.from(values).buffer);
  const format = words(16, 0x1_0001, RATE, 2 * RATE, 0x10_0002);
  const parts = ['RIFF', words(36 + data.length), 'WAVEfmt ', format, 'data', words(data.length), data];
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}

for (const [name, notes] of Object.entries(SOUNDS))
  writeFileSync(join(import.meta.dirname, `../apps/mobile/assets/sounds/${name}.wav`), wav(notes.flatMap(samplesOf)));

// Writes the player's tones: `npx tsx scripts/write-sounds.ts`.
import { writeFileSync } from 'node:fs';

const TONES = {
  count: { hertz: 880, sec: 0.14 },
  go: { hertz: 1320, sec: 0.5 },
  ease: { hertz: 660, sec: 0.4 },
};
const SAMPLE_RATE = 22_050;
const PEAK = 24_000;
/** A tone that starts at full height clicks. */
const ATTACK_SEC = 0.005;

function littleEndian(value: number, size: number): Buffer {
  const bytes = Buffer.alloc(size);
  bytes.writeIntLE(value, 0, size);
  return bytes;
}

function riffChunk(name: string, parts: Buffer[]): Buffer {
  const body = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(name), littleEndian(body.length, 4), body]);
}

const format = {
  pcm: littleEndian(1, 2),
  channels: littleEndian(1, 2),
  samplesASecond: littleEndian(SAMPLE_RATE, 4),
  bytesASecond: littleEndian(2 * SAMPLE_RATE, 4),
  bytesASample: littleEndian(2, 2),
  bitsASample: littleEndian(16, 2),
};

for (const [name, { hertz, sec }] of Object.entries(TONES)) {
  const samples = Array.from({ length: sec * SAMPLE_RATE }, (_, index) => {
    const at = index / SAMPLE_RATE;
    const height = PEAK * Math.min(1, at / ATTACK_SEC) * (1 - (at / sec) ** 2);
    return littleEndian(Math.round(height * Math.sin(2 * Math.PI * hertz * at)), 2);
  });
  const chunks = [Buffer.from('WAVE'), riffChunk('fmt ', Object.values(format)), riffChunk('data', samples)];
  writeFileSync(`assets/sounds/${name}.wav`, riffChunk('RIFF', chunks));
}

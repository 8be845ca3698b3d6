// Writes assets/beep.wav, the tone that confirms a camera scan. Usage: npx tsx scripts/generateBeep.ts
import { writeFileSync } from 'node:fs';

const SAMPLE_RATE_HZ = 22_050;
/** Near the resonance of a phone's speaker, as a till's scanner is. */
const FREQUENCY_HZ = 2400;
const DURATION_SECONDS = 0.09;
/** Without a fade, the tone starts and ends with a click. */
const FADE_SECONDS = 0.005;
const PEAK_AMPLITUDE = 0.6 * 0x7fff;
const HEADER_BYTE_COUNT = 44;

const samples = Int16Array.from({ length: SAMPLE_RATE_HZ * DURATION_SECONDS }, (_, index) => {
  const seconds = index / SAMPLE_RATE_HZ;
  const gain = Math.min(1, seconds / FADE_SECONDS, (DURATION_SECONDS - seconds) / FADE_SECONDS);
  return PEAK_AMPLITUDE * gain * Math.sin(2 * Math.PI * FREQUENCY_HZ * seconds);
});

// The RIFF header of 16-bit mono PCM.
const header = Buffer.alloc(HEADER_BYTE_COUNT);
header.write('RIFF', 0);
header.writeUInt32LE(HEADER_BYTE_COUNT - 8 + samples.byteLength, 4);
header.write('WAVEfmt ', 8);
header.writeUInt32LE(16, 16); // Length of the format chunk
header.writeUInt16LE(1, 20); // PCM
header.writeUInt16LE(1, 22); // Channels
header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
header.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
header.writeUInt16LE(2, 32); // Bytes per sample
header.writeUInt16LE(16, 34); // Bits per sample
header.write('data', 36);
header.writeUInt32LE(samples.byteLength, 40);

writeFileSync('assets/beep.wav', Buffer.concat([header, Buffer.from(samples.buffer)]));

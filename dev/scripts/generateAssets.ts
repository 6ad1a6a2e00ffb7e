// Writes the icons and the alarm sound in mobile/assets. Needs rsvg-convert (librsvg) on PATH.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT } from './commands';

const ASSETS_DIRECTORY = path.join(REPOSITORY_ROOT, 'mobile/assets');
const ICON_NAMES = ['icon', 'adaptive-icon', 'monochrome-icon', 'notification-icon'];

const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const ALARM_DURATION_S = 4;
const PULSE_PERIOD_S = 0.2;
const PULSE_DURATION_S = 0.16;
const FADE_DURATION_S = 0.008;
/** In the range where phone speakers are loudest. 0 is a pause. */
const PULSE_FREQUENCIES_HZ = [1760, 1320, 1760, 1320, 0];

function computeSample(timeS: number): number {
  const pulseIndex = Math.floor(timeS / PULSE_PERIOD_S);
  const pulseTimeS = timeS - pulseIndex * PULSE_PERIOD_S;
  const frequencyHz = PULSE_FREQUENCIES_HZ[pulseIndex % PULSE_FREQUENCIES_HZ.length] ?? 0;
  const edgeDistanceS = Math.min(pulseTimeS, PULSE_DURATION_S - pulseTimeS);
  const gain = Math.min(1, Math.max(0, edgeDistanceS / FADE_DURATION_S));
  const phase = 2 * Math.PI * frequencyHz * pulseTimeS;
  return gain * (Math.sin(phase) + Math.sin(3 * phase) / 3);
}

/** Mono 16-bit PCM. */
function encodeWave(samples: number[]): Buffer {
  const encodeUint16 = (...values: number[]): Buffer =>
    Buffer.from(Uint16Array.from(values).buffer);
  const encodeUint32 = (...values: number[]): Buffer =>
    Buffer.from(Uint32Array.from(values).buffer);
  const encodeChunk = (id: string, ...parts: Buffer[]): Buffer =>
    Buffer.concat([Buffer.from(id), encodeUint32(Buffer.concat(parts).length), ...parts]);

  const format = encodeChunk(
    'fmt ',
    encodeUint16(1, 1),
    encodeUint32(SAMPLE_RATE_HZ, SAMPLE_RATE_HZ * BYTES_PER_SAMPLE),
    encodeUint16(BYTES_PER_SAMPLE, 8 * BYTES_PER_SAMPLE),
  );
  const data = Buffer.from(Int16Array.from(samples, (sample) => sample * 0x7fff).buffer);
  return encodeChunk('RIFF', Buffer.from('WAVE'), format, encodeChunk('data', data));
}

for (const name of ICON_NAMES) {
  execFileSync('rsvg-convert', [`source/${name}.svg`, `--output=${name}.png`], {
    cwd: ASSETS_DIRECTORY,
  });
}

const samples = Array.from({ length: ALARM_DURATION_S * SAMPLE_RATE_HZ }, (_, index) =>
  computeSample(index / SAMPLE_RATE_HZ),
);
writeFileSync(path.join(ASSETS_DIRECTORY, 'crash_alarm.wav'), encodeWave(samples));

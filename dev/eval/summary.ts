import { ANGLES } from '@semblante/domain';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { scoreMarks } from './marks';
import type { Reading } from './reading';

const THREE_QUARTER_LIMIT_DEG = 50;

const sum = (values: number[]): number => values.reduce((a, b) => a + b, 0);
const outOf = (count: number, total: number): string =>
  `${count} of ${total} (${((100 * count) / total).toFixed(1)}%)`;
const indented = (lines: string[]): string[] => lines.map(line => `  ${line}`);

export function describeReading({ file, faces, yawDeg, opens, zones }: Reading): string {
  const pose = yawDeg === null ? `${faces} faces` : `${yawDeg.toFixed(1)}°`;
  return `${file.padEnd(28)}${pose.padStart(8)}  opens ${opens ?? 'nothing'}${zones ? ', has zones' : ''}`;
}

/** For files named `*_ANGLE.jpg`. */
function gateFigures(readings: Reading[]): string[] {
  const posed = readings.flatMap(reading => {
    const angle = ANGLES.find(name => path.parse(reading.file).name.endsWith(`_${name}`));
    return angle ? [{ ...reading, angle }] : [];
  });
  if (posed.length === 0) return [];
  const missed = posed.filter(({ opens, angle }) => opens !== angle);
  return [
    `Open their own step: ${outOf(posed.length - missed.length, posed.length)}`,
    `Open another step: ${missed.filter(({ opens }) => opens).length}`,
    ...indented(missed.map(describeReading)),
  ];
}

/** For pictures with a `.tem` file beside them. */
function markFigures(readings: Reading[], folder: string): string[] {
  const scores = readings.flatMap(reading => {
    const template = path.join(folder, `${path.parse(reading.file).name}.tem`);
    return existsSync(template) ? [scoreMarks(reading, readFileSync(template, 'utf8'))] : [];
  });
  if (scores.length === 0) return [];
  const marks = sum(scores.map(score => score.marks));
  const misses = scores.flatMap(score => score.misses);
  return [
    `Marks in their zone and no other: ${outOf(marks - misses.length, marks)}`,
    ...indented(misses),
    `Pupils inside a zone: ${sum(scores.map(score => score.pupilsInZones))}`,
  ];
}

/** For files named like `yaw_m040.jpg`, which is −40°. */
function yawFigures(readings: Reading[]): string[] {
  const errors = { 'up to': [] as number[], beyond: [] as number[] };
  for (const { file, yawDeg } of readings) {
    const [, sign, degrees] = /^yaw_([mp])(\d+)\./.exec(file) ?? [];
    if (!degrees) continue;
    const known = Number(degrees) * (sign === 'm' ? -1 : 1);
    const range = Math.abs(known) <= THREE_QUARTER_LIMIT_DEG ? 'up to' : 'beyond';
    errors[range].push(yawDeg === null ? Infinity : Math.abs(yawDeg - known));
  }
  return Object.entries(errors)
    .filter(([, values]) => values.length > 0)
    .map(([range, values]) => {
      const mean = (sum(values) / values.length).toFixed(1);
      const worst = Math.max(...values).toFixed(1);
      return `Yaw error ${range} ${THREE_QUARTER_LIMIT_DEG}°: mean ${mean}°, worst ${worst}°, on ${values.length} pictures`;
    });
}

export const summarize = (readings: Reading[], folder: string): string[] => [
  `Exactly one face: ${outOf(readings.filter(({ faces }) => faces === 1).length, readings.length)}`,
  ...gateFigures(readings),
  ...markFigures(readings, folder),
  ...yawFigures(readings),
];

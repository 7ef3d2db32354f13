import {
  centerOf,
  containsPoint,
  toFractions,
  ZONE_CODES,
  type Point,
  type ZoneCode,
} from '@semblante/domain';
import type { Reading } from './reading';

/** Points of a 189-point WebMorph template that lie in one zone. Two stand for their midpoint. */
const MARKS: [ZoneCode, ...number[]][] = [
  ['tearTroughRight', 45],
  ['tearTroughLeft', 48],
  ['malarRight', 166],
  ['malarLeft', 169],
  ['nasolabialRight', 159],
  ['nasolabialLeft', 162],
  ['glabella', 75, 78],
  ['nose', 53, 59],
  ['lips', 101, 106],
  ['chin', 175],
];

export interface MarkScore {
  marks: number;
  /** One line for each mark that is outside its zone, or inside another. */
  misses: string[];
  pupilsInZones: number;
}

/** A count, then one `x y` a line, in pixels. */
function parseTemplate(text: string): Point[] {
  const [count, ...numbers] = text.trim().split(/\s+/).map(Number);
  return Array.from({ length: count }, (_, i) => ({ x: numbers[2 * i], y: numbers[2 * i + 1] }));
}

export function scoreMarks(reading: Reading, template: string): MarkScore {
  const points = parseTemplate(template).map(point => toFractions(point, reading));
  const zonesAt = (point: Point): ZoneCode[] =>
    ZONE_CODES.filter(code => reading.zones && containsPoint(reading.zones[code], point));

  const misses = MARKS.flatMap(([code, ...indices]) => {
    const found = zonesAt(centerOf(indices.map(index => points[index]))).join(', ');
    return found === code ? [] : [`${reading.file}: the ${code} mark is in ${found || 'no zone'}`];
  });
  const pupilsInZones = points.slice(0, 2).filter(pupil => zonesAt(pupil).length > 0).length;
  return { marks: MARKS.length, misses, pupilsInZones };
}

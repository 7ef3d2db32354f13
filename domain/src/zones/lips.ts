import { between, distance, type FaceContours, type Point } from '../face';

/** In pupil distances. */
const PARTED_FROM = 0.06;

const backward = (points: readonly Point[]): Point[] => [...points].reverse();

/** The lips' outer edge. Parted lips become a C that goes around the mouth's opening. */
export function lipCorners(face: FaceContours): Point[] {
  const { upperLipTop, upperLipBottom, lowerLipTop, lowerLipBottom } = face;
  const outer = [...upperLipTop, ...backward(lowerLipBottom)];
  if (distance(upperLipBottom[4], lowerLipTop[4]) < PARTED_FROM) return outer;
  return [
    ...outer,
    between(upperLipTop[0], lowerLipBottom[0], 0.1),
    ...lowerLipTop,
    ...backward(upperLipBottom),
  ];
}

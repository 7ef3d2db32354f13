import { centerOf, faceContoursSchema, type FaceContours, type Point } from '@semblante/domain';
import type { Contours, Face } from 'react-native-vision-camera-face-detector';

const leftToRight = (points: Point[]): Point[] =>
  points[0]?.x > points[points.length - 1]?.x ? [...points].reverse() : points;

const rightToLeft = (points: Point[]): Point[] => [...leftToRight(points)].reverse();

/** The same ring from its other corner, still over the upper lid first. */
const fromOtherCorner = (eye: Point[]): Point[] =>
  eye.map((_, index) => eye[(eye.length * 1.5 - index) % eye.length]);

/** ML Kit's 15 lists in the domain's shape, or null when any is missing or cut short. */
export function stillContours({ contours, frameWidth, frameHeight }: Face): FaceContours | null {
  const list = (name: keyof Contours): Point[] =>
    (contours?.[name] ?? []).map(({ x, y }) => ({ x: x / frameWidth, y: y / frameHeight }));

  // ML Kit's documents and its output disagree on whose left is meant, so position decides:
  // the patient's left lies on the picture's right.
  const sides = (
    part: 'EYE' | 'EYEBROW_TOP' | 'EYEBROW_BOTTOM' | 'CHEEK',
  ): { left: Point[]; right: Point[] } => {
    const [a, b] = [list(`LEFT_${part}`), list(`RIGHT_${part}`)];
    return centerOf(a).x > centerOf(b).x ? { left: a, right: b } : { left: b, right: a };
  };
  const eyes = sides('EYE');
  const browTops = sides('EYEBROW_TOP');
  const browBottoms = sides('EYEBROW_BOTTOM');
  const cheeks = sides('CHEEK');

  const shaped: FaceContours = {
    oval: list('FACE'),
    leftBrowTop: rightToLeft(browTops.left),
    leftBrowBottom: rightToLeft(browBottoms.left),
    rightBrowTop: leftToRight(browTops.right),
    rightBrowBottom: leftToRight(browBottoms.right),
    // Both of ML Kit's eyes start at the corner on the picture's left.
    leftEye: fromOtherCorner(eyes.left),
    rightEye: eyes.right,
    upperLipTop: leftToRight(list('UPPER_LIP_TOP')),
    upperLipBottom: leftToRight(list('UPPER_LIP_BOTTOM')),
    lowerLipTop: leftToRight(list('LOWER_LIP_TOP')),
    lowerLipBottom: leftToRight(list('LOWER_LIP_BOTTOM')),
    noseBridge: list('NOSE_BRIDGE'),
    noseBottom: list('NOSE_BOTTOM').sort((a, b) => a.x - b.x),
    leftCheek: cheeks.left,
    rightCheek: cheeks.right,
  };
  return faceContoursSchema.safeParse(shaped).data ?? null;
}

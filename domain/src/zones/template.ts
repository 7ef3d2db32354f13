import type { Region } from '../catalog';
import { between, type Point } from '../face';
import type { HalfFace } from './faceSpace';

/** In pupil distances. */
const MIN_TEMPLE_WIDTH = 0.1;

const offsetPoint = ({ x, y }: Point, deltaX: number, deltaY: number): Point => ({
  x: x + deltaX,
  y: y + deltaY,
});

/**
 * Returns each region's vertices on one side of the face. A center region gets the vertices of its
 * half, from top to bottom. Adjacent regions share vertices, so they do not overlap. Offsets are in
 * pupil distances, with x lateral and y downward. Vertices near `oval` are interpolated toward it,
 * so that they stay inside a narrow or slightly turned face.
 */
export function computeRegionVertices(
  halfFace: HalfFace,
): Record<Exclude<Region, 'lips'>, Point[]> {
  const { oval, browTop, browBottom, eye, noseRoot, noseWing, noseBase, mouthCorner, underLip } =
    halfFace;

  const aboveBrowHead = offsetPoint(browTop[4], 0.02, -0.13);
  const aboveBrowPeak = offsetPoint(browTop[2], -0.04, -0.1);
  const temporalCrestBottom = offsetPoint(between(browTop[2], browTop[1], 0.75), 0, -0.08);
  // The top of `oval` is below the hairline.
  const temporalCrestTop = offsetPoint(between(oval[2], oval[3], 0.7), 0, -0.11);
  // On the far side of a slightly turned face, the brow can reach `oval`.
  const templeWidth = between(oval[5], oval[6]).x - browTop[0].x;
  const templeOffset = Math.max(0, MIN_TEMPLE_WIDTH - templeWidth);
  const templeTop = offsetPoint(oval[4], templeOffset - 0.01, -0.1);
  const templeMiddle = offsetPoint(oval[5], templeOffset, 0);
  const templeBottom = offsetPoint(oval[6], templeOffset, 0);
  const browTail = between(browTop[0], between(templeMiddle, templeBottom), 0.3);
  const belowBrowTail = between(browBottom[0], oval[7], 0.15);

  const belowCanthus = offsetPoint(eye[0], 0.04, 0.08);
  const orbitalRimOuter = between(offsetPoint(eye[0], 0, 0.22), oval[8], 0.15);
  const orbitalRimBottom = offsetPoint(eye[12], 0.06, 0.3);
  const orbitalRimInner = offsetPoint(eye[8], 0.05, 0.33);
  const zygomaTop = between(oval[7], oval[8], 0.4);
  const zygomaBottom = between(oval[8], oval[9], 0.75);

  const noseTop = offsetPoint(noseRoot, 0.11, 0.03);
  const aboveAla = offsetPoint(noseWing, 0.04, -0.19);
  const alaEdge = offsetPoint(noseWing, 0.08, -0.02);

  const foldMiddle = between(noseWing, mouthCorner);
  const foldTop = offsetPoint(noseWing, 0.16, -0.14);
  const foldOuter = between(offsetPoint(foldMiddle, 0.17, -0.15), oval[10], 0.19);
  const foldBottom = between(offsetPoint(mouthCorner, 0.1, 0.02), oval[11], 0.33);
  const besideMouth = offsetPoint(mouthCorner, 0.05, 0.02);

  const cheekOuter = offsetPoint(between(zygomaBottom, foldOuter, 0.3), 0, 0.05);
  const cheekBottom = offsetPoint(between(zygomaBottom, foldOuter, 0.65), 0, 0.05);

  const jawAngle = between(oval[11], oval[12], 0.25);
  const masseterBottom = between(jawAngle, foldBottom, 0.56);
  const masseterFront = between(between(cheekOuter, masseterBottom), oval[10], 0.08);
  const jowl = between(oval[13], mouthCorner, 0.33);
  const marionetteBottom = between(oval[14], mouthCorner, 0.3);
  const prejowl = between(oval[15], noseBase, 0.16);
  const chinSide = between(oval[15], oval[16], 0.3);

  return {
    forehead: [
      offsetPoint(oval[1], 0, -0.11),
      offsetPoint(oval[2], 0, -0.1),
      temporalCrestTop,
      temporalCrestBottom,
      aboveBrowPeak,
      aboveBrowHead,
    ],
    glabella: [aboveBrowHead, offsetPoint(browBottom[4], -0.01, 0), noseTop],
    temple: [
      temporalCrestTop,
      templeTop,
      templeMiddle,
      templeBottom,
      browTail,
      temporalCrestBottom,
    ],
    brow: [
      aboveBrowPeak,
      temporalCrestBottom,
      browTail,
      belowBrowTail,
      offsetPoint(browBottom[1], 0, 0.04),
      offsetPoint(browBottom[2], -0.02, 0.04),
    ],
    crowsFeet: [
      offsetPoint(eye[0], 0.05, -0.04),
      belowBrowTail,
      browTail,
      templeBottom,
      oval[7],
      zygomaTop,
      orbitalRimOuter,
      belowCanthus,
    ],
    tearTrough: [
      offsetPoint(eye[8], -0.07, 0.03),
      offsetPoint(eye[10], 0, 0.08),
      offsetPoint(eye[12], 0.02, 0.09),
      belowCanthus,
      orbitalRimOuter,
      orbitalRimBottom,
      orbitalRimInner,
      offsetPoint(eye[8], -0.03, 0.2),
    ],
    nose: [
      noseTop,
      offsetPoint(between(noseTop, aboveAla), -0.05, 0),
      aboveAla,
      alaEdge,
      offsetPoint(noseWing, -0.03, 0.02),
      offsetPoint(noseBase, 0.05, 0.03),
    ],
    malar: [
      orbitalRimInner,
      orbitalRimBottom,
      orbitalRimOuter,
      zygomaTop,
      zygomaBottom,
      cheekOuter,
      cheekBottom,
      foldOuter,
      foldTop,
    ],
    submalar: [foldOuter, cheekBottom, cheekOuter, masseterFront, masseterBottom, foldBottom],
    nasolabial: [
      between(aboveAla, alaEdge, 0.3),
      foldTop,
      foldOuter,
      foldBottom,
      besideMouth,
      offsetPoint(foldMiddle, 0.06, 0),
      alaEdge,
    ],
    marionette: [
      besideMouth,
      foldBottom,
      jowl,
      marionetteBottom,
      prejowl,
      offsetPoint(between(besideMouth, prejowl), -0.03, 0),
    ],
    chin: [
      offsetPoint(between(underLip, oval[18], 0.2), 0.2, 0),
      prejowl,
      chinSide,
      oval[16],
      oval[17],
    ],
    jawline: [
      jawAngle,
      ...oval.slice(12, 15),
      chinSide,
      prejowl,
      marionetteBottom,
      jowl,
      masseterBottom,
    ],
    masseter: [
      cheekOuter,
      zygomaBottom,
      oval[10],
      oval[11],
      jawAngle,
      masseterBottom,
      masseterFront,
    ],
    submental: [
      oval[17],
      oval[16],
      chinSide,
      oval[14],
      offsetPoint(oval[15], 0, 0.18),
      offsetPoint(oval[17], 0.02, 0.22),
    ],
  };
}

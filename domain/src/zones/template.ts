import type { Region } from '../catalog';
import { between, type Point } from '../face';
import type { HalfFace } from './faceSpace';

const moved = ({ x, y }: Point, outward: number, down: number): Point => ({
  x: x + outward,
  y: y + down,
});

/**
 * The corners of each region on one side of the face; for a centre region, those of its half, from
 * top to bottom. Neighbours share their corners like tiles, so they cannot overlap. Distances are
 * in pupil distances. Corners near the face's edge are shares of the way to it, so that they close
 * up on a narrow or slightly turned face.
 */
export function halfTemplate(half: HalfFace): Record<Exclude<Region, 'lips'>, Point[]> {
  const { oval, browTop, browBottom, eye, noseRoot, noseWing, noseBase, mouthCorner, underLip } =
    half;

  const overBrowHead = moved(browTop[4], 0.03, -0.15);
  const overBrowPeak = moved(between(browTop[2], browTop[1], 0.1), 0, -0.12);
  const overBrowTail = moved(browTop[1], 0.04, -0.11);
  const browTail = between(browTop[0], oval[6], 0.22);
  const underBrowTail = moved(browBottom[0], 0.03, 0.05);

  const besideEye = moved(eye[0], 0.05, 0);
  const underEyeCorner = moved(eye[0], 0.04, 0.1);
  const archEnd = between(oval[7], oval[8], 0.45);
  const orbitOuter = moved(eye[0], 0.07, 0.27);
  const orbitLow = moved(eye[12], 0, 0.3);
  const orbitInner = moved(eye[8], 0.02, 0.23);

  const noseTop = moved(noseRoot, 0.1, 0.02);
  const overWing = moved(noseWing, 0.04, -0.22);
  const wingEdge = moved(noseWing, 0.09, -0.05);

  const foldMiddle = between(noseWing, mouthCorner);
  const foldTop = moved(noseWing, 0.17, -0.19);
  const foldBow = moved(foldMiddle, 0.27, -0.09);
  const foldEnd = moved(mouthCorner, 0.25, 0.02);
  const besideMouth = moved(mouthCorner, 0.04, 0.02);

  const underArch = between(oval[8], oval[9], 0.85);
  const cheekOuter = between(underArch, foldBow, 0.25);
  const cheekLow = moved(between(underArch, foldBow, 0.65), 0, 0.02);

  const insideJaw = (index: number, share: number): Point =>
    between(oval[index], mouthCorner, share);
  const jawAngle = between(oval[10], oval[11], 0.85);
  const overJawAngle = insideJaw(11, 0.28);
  const masseterFoot = between(overJawAngle, insideJaw(12, 0.32), 0.6);
  const jowl = insideJaw(13, 0.36);
  const beforeJowl = insideJaw(15, 0.32);
  const chinTop = moved(underLip, (mouthCorner.x - underLip.x) * 0.7, 0.12);
  const chinSide = between(oval[15], oval[16], 0.3);

  return {
    // The oval stops short of the hairline.
    forehead: [
      moved(oval[1], 0, -0.1),
      moved(oval[2], 0, -0.09),
      moved(oval[3], 0, -0.05),
      overBrowTail,
      overBrowPeak,
      overBrowHead,
    ],
    glabella: [overBrowHead, moved(browBottom[4], -0.01, 0), noseTop],
    temple: [oval[3], oval[4], oval[5], oval[6], browTail, overBrowTail],
    brow: [
      overBrowPeak,
      overBrowTail,
      browTail,
      underBrowTail,
      moved(browBottom[1], 0, 0.03),
      moved(between(browBottom[2], browBottom[1], 0.1), 0, 0.03),
    ],
    crowsFeet: [
      moved(besideEye, 0, -0.05),
      underBrowTail,
      browTail,
      oval[6],
      oval[7],
      archEnd,
      orbitOuter,
      underEyeCorner,
    ],
    tearTrough: [
      moved(eye[8], -0.05, 0.04),
      moved(eye[10], 0, 0.06),
      moved(eye[12], 0, 0.06),
      moved(eye[14], 0, 0.06),
      underEyeCorner,
      orbitOuter,
      orbitLow,
      orbitInner,
    ],
    nose: [
      noseTop,
      moved(between(noseTop, overWing), -0.03, 0),
      overWing,
      wingEdge,
      moved(noseWing, 0, 0.02),
      moved(noseBase, 0.06, 0.02),
    ],
    malar: [
      orbitLow,
      orbitOuter,
      archEnd,
      oval[8],
      underArch,
      cheekOuter,
      cheekLow,
      foldBow,
      foldTop,
    ],
    submalar: [foldBow, cheekLow, cheekOuter, masseterFoot, jowl, foldEnd],
    nasolabial: [
      overWing,
      foldTop,
      foldBow,
      foldEnd,
      besideMouth,
      moved(foldMiddle, 0.06, 0),
      wingEdge,
    ],
    marionette: [besideMouth, foldEnd, jowl, insideJaw(14, 0.34), beforeJowl, chinTop],
    chin: [chinTop, beforeJowl, chinSide, oval[16], oval[17]],
    jawline: [
      jawAngle,
      ...oval.slice(12, 15),
      chinSide,
      beforeJowl,
      insideJaw(14, 0.34),
      jowl,
      masseterFoot,
    ],
    masseter: [cheekOuter, underArch, oval[10], jawAngle, masseterFoot],
    submental: [
      oval[17],
      oval[16],
      chinSide,
      oval[14],
      moved(oval[15], 0, 0.18),
      moved(oval[17], 0.02, 0.22),
    ],
  };
}

import type { Region } from '../catalog';
import { between, type Point } from '../face';
import type { HalfFace } from './faceSpace';

const moved = ({ x, y }: Point, outward: number, down: number): Point => ({
  x: x + outward,
  y: y + down,
});

/**
 * The corners of each region on one side of the face; for a centre region, those of its half, from
 * top to bottom. Neighbours share their corners like tiles, so they do not overlap. Distances are
 * in pupil distances. Corners near the face's edge are shares of the way to it, so that they close
 * up on a narrow or slightly turned face.
 */
export function halfTemplate(half: HalfFace): Record<Exclude<Region, 'lips'>, Point[]> {
  const { oval, browTop, browBottom, eye, noseRoot, noseWing, noseBase, mouthCorner, underLip } =
    half;

  const overBrowHead = moved(browTop[4], 0.02, -0.13);
  const overBrowPeak = moved(browTop[2], -0.02, -0.11);
  const crestFoot = moved(browTop[1], 0, -0.09);
  // The oval stops short of the hairline.
  const crestTop = moved(between(oval[2], oval[3], 0.8), 0, -0.09);
  const browTail = between(browTop[0], between(oval[5], oval[6]), 0.3);
  const underBrowTail = between(browBottom[0], oval[7], 0.15);

  const underEyeCorner = moved(eye[0], 0.04, 0.08);
  const rimOuter = between(moved(eye[0], 0, 0.22), oval[8], 0.15);
  const rimLow = moved(eye[12], 0.06, 0.3);
  const rimInner = moved(eye[8], 0.05, 0.33);
  const archTop = between(oval[7], oval[8], 0.4);
  const archFoot = between(oval[8], oval[9], 0.75);

  const noseTop = moved(noseRoot, 0.11, 0.03);
  const overWing = moved(noseWing, 0.04, -0.19);
  const wingEdge = moved(noseWing, 0.08, -0.02);

  const foldMiddle = between(noseWing, mouthCorner);
  const foldTop = moved(noseWing, 0.16, -0.14);
  const foldBow = between(moved(foldMiddle, 0.17, -0.15), oval[10], 0.19);
  const foldEnd = between(moved(mouthCorner, 0.1, 0.02), oval[11], 0.33);
  const besideMouth = moved(mouthCorner, 0.05, 0.02);

  const cheekOuter = moved(between(archFoot, foldBow, 0.3), 0, 0.05);
  const cheekLow = moved(between(archFoot, foldBow, 0.65), 0, 0.05);

  const jawAngle = between(oval[11], oval[12], 0.25);
  const masseterFoot = between(jawAngle, foldEnd, 0.56);
  const masseterFront = between(between(cheekOuter, masseterFoot), oval[10], 0.08);
  const jowl = between(oval[13], mouthCorner, 0.33);
  const underMarionette = between(oval[14], mouthCorner, 0.3);
  const beforeJowl = between(oval[15], noseBase, 0.16);
  const chinSide = between(oval[15], oval[16], 0.3);

  return {
    forehead: [
      moved(oval[1], 0, -0.11),
      moved(oval[2], 0, -0.1),
      crestTop,
      crestFoot,
      overBrowPeak,
      overBrowHead,
    ],
    glabella: [overBrowHead, moved(browBottom[4], -0.01, 0), noseTop],
    temple: [crestTop, oval[4], oval[5], oval[6], browTail, crestFoot],
    brow: [
      overBrowPeak,
      crestFoot,
      browTail,
      underBrowTail,
      moved(browBottom[1], 0, 0.04),
      moved(browBottom[2], -0.01, 0.04),
    ],
    crowsFeet: [
      moved(eye[0], 0.05, -0.04),
      underBrowTail,
      browTail,
      oval[6],
      oval[7],
      archTop,
      rimOuter,
      underEyeCorner,
    ],
    tearTrough: [
      moved(eye[8], -0.07, 0.03),
      moved(eye[10], 0, 0.08),
      moved(eye[12], 0.02, 0.09),
      underEyeCorner,
      rimOuter,
      rimLow,
      rimInner,
      moved(eye[8], -0.03, 0.2),
    ],
    nose: [
      noseTop,
      moved(between(noseTop, overWing), -0.05, 0),
      overWing,
      wingEdge,
      moved(noseWing, -0.03, 0.02),
      moved(noseBase, 0.05, 0.03),
    ],
    malar: [rimInner, rimLow, rimOuter, archTop, archFoot, cheekOuter, cheekLow, foldBow, foldTop],
    submalar: [foldBow, cheekLow, cheekOuter, masseterFront, masseterFoot, foldEnd],
    nasolabial: [
      between(overWing, wingEdge, 0.3),
      foldTop,
      foldBow,
      foldEnd,
      besideMouth,
      moved(foldMiddle, 0.06, 0),
      wingEdge,
    ],
    marionette: [
      besideMouth,
      foldEnd,
      jowl,
      underMarionette,
      beforeJowl,
      moved(between(besideMouth, beforeJowl), -0.03, 0),
    ],
    chin: [
      moved(between(underLip, oval[18], 0.2), 0.2, 0),
      beforeJowl,
      chinSide,
      oval[16],
      oval[17],
    ],
    jawline: [
      jawAngle,
      ...oval.slice(12, 15),
      chinSide,
      beforeJowl,
      underMarionette,
      jowl,
      masseterFoot,
    ],
    masseter: [cheekOuter, archFoot, oval[10], oval[11], jawAngle, masseterFoot, masseterFront],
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

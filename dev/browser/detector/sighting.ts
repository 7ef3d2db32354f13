import { between, distance, toDegrees, type DetectedFace, type Point } from '@semblante/domain';

/** What the face finder reports of one face, in pixels of the picture. */
export interface Sighting {
  center: Point;
  side: number;
  eyes: Point;
  nose: Point;
  mouth: Point;
  /** As they lie on a frontal face: the one on the picture's left, then the other. */
  ears: [Point, Point];
}

/** From here on the mesh reads too little, and the finder's six points are used instead. */
export const PROFILE_FROM_DEG = 55;

// Proportions of an adult head, as the finder sees it in profile.
const NOSE_REACH_PER_EAR_SPAN = 0.75;
const PROFILE_YAW_GAIN = 1.08;
const LEVEL_NOSE_DROP_DEG = 9;
// In face heights.
const FINDER_SIDE = 0.84;
const EYES_TO_MOUTH = 0.37;
const FOREHEAD_TO_EYES = 0.35;

export function roughYawDeg({ nose, ears }: Sighting): number {
  const noseOffset = nose.x - between(...ears).x;
  return toDegrees(Math.atan2(noseOffset / NOSE_REACH_PER_EAR_SPAN, ears[1].x - ears[0].x));
}

function isOnBackOfHead(sighting: Sighting, owner: Sighting): boolean {
  if (Math.abs(roughYawDeg(owner)) < PROFILE_FROM_DEG) return false;
  return distance(sighting.center, between(...owner.ears)) < owner.side * 0.7;
}

/** The finder sometimes takes the ear and hair of a profile for a second face. */
export const withoutPhantoms = (surestFirst: readonly Sighting[]): Sighting[] =>
  surestFirst.reduceRight(
    (kept, sighting) => {
      const others = kept.filter(other => other !== sighting);
      return others.some(owner => isOnBackOfHead(sighting, owner)) ? others : kept;
    },
    [...surestFirst],
  );

/** Several looks at one face, averaged. Its box is in pixels. */
export function faceFromSightings(looks: readonly Sighting[]): DetectedFace {
  const mean = (measure: (look: Sighting) => number): number =>
    looks.reduce((sum, look) => sum + measure(look), 0) / looks.length;
  const noseRiseDeg = ({ nose, ears }: Sighting): number => {
    const ear = between(...ears);
    return toDegrees(Math.atan2(ear.y - nose.y, Math.abs(nose.x - ear.x)));
  };

  const yawDeg = mean(roughYawDeg);
  const isProfile = Math.abs(yawDeg) >= PROFILE_FROM_DEG;
  const width = mean(look => look.side);
  const eyesToMouth = mean(look => distance(look.eyes, look.mouth));
  const height = (width / FINDER_SIDE + eyesToMouth / EYES_TO_MOUTH) / 2;
  return {
    yawDeg: isProfile ? Math.max(-90, Math.min(90, yawDeg * PROFILE_YAW_GAIN)) : yawDeg,
    pitchDeg: isProfile ? mean(noseRiseDeg) + LEVEL_NOSE_DROP_DEG : 0,
    // From the side, a tilt toward a shoulder does not show.
    rollDeg: 0,
    box: {
      x: mean(look => look.center.x) - width / 2,
      y: mean(look => look.eyes.y) - height * FOREHEAD_TO_EYES,
      width,
      height,
    },
  };
}

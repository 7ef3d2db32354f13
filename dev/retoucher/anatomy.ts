import {
  boundsOf,
  distance,
  pupilsOf,
  zonePolygons,
  type FaceContours,
  type FacePhoto,
  type Point,
  type ZonePolygons,
} from '@semblante/domain';
import { mapContours } from '../../server/src/projections/render/faceCrop';
import sample from '../samplePatient/frontal.json';

/** In fractions of the square picture. */
export interface Anatomy {
  contours: FaceContours;
  zones: ZonePolygons;
  /** The distance between the pupils. */
  unit: number;
  /** From the patient's right pupil to the left one, which carries the head's tilt. */
  across: Point;
}

/** The sample patient's features, stretched over another face's box. */
function guessedContours({ faceBox }: FacePhoto): FaceContours {
  const from = sample.faceBox;
  const to = faceBox ?? boundsOf(sample.contours.oval);
  return mapContours(sample.contours, ({ x, y }) => ({
    x: to.x + ((x - from.x) / from.width) * to.width,
    y: to.y + ((y - from.y) / from.height) * to.height,
  }));
}

export function anatomyOf(face: FacePhoto): Anatomy | null {
  const contours = face.contours ?? guessedContours(face);
  const zones = zonePolygons(contours, face);
  const { left, right } = pupilsOf(contours);
  const across = { x: left.x - right.x, y: left.y - right.y };
  return zones && { contours, zones, unit: distance(left, right), across };
}

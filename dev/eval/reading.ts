import {
  angleOpenedBy,
  zonePolygons,
  type Angle,
  type Box,
  type FaceContours,
  type Size,
  type Still,
  type ZonePolygons,
} from '@semblante/domain';

/** One line of `eval:faces --json`. Coordinates are fractions of the picture. */
export interface Reading extends Size {
  file: string;
  faces: number;
  yawDeg: number | null;
  opens: Angle | null;
  faceBox: Box | null;
  contours: FaceContours | null;
  zones: ZonePolygons | null;
}

export function readingOf(file: string, { faces, contours, width, height }: Still): Reading {
  const face = faces.length === 1 ? faces[0] : null;
  return {
    file,
    faces: faces.length,
    yawDeg: face && Number(face.yawDeg.toFixed(2)),
    opens: angleOpenedBy(faces),
    width,
    height,
    faceBox: face && face.box,
    contours,
    zones: zonePolygons(contours, { width, height }),
  };
}

import {
  boundsOf,
  distance,
  FRAMED_FACE,
  pupilsOf,
  standardFraming,
  toPixels,
  zonePolygons,
  type Box,
  type FaceContours,
  type FacePhoto,
  type Point,
  type ProjectionRequest,
  type Size,
} from '@semblante/domain';

/** Image-editing models are trained near one megapixel, and drift least when given exactly that. */
const MODEL_SIDE = 1024;
/** Leaves hair, ears and neck around the face, to line the reply up by. */
const ROOM = 1.4;
const SMALLEST_SIDE = 16;

// In face heights, for a photo that does not say.
const USUAL_FACE_WIDTH = 0.8;
const USUAL_PUPIL_DISTANCE = 0.36;

/** The square that the model sees. But for `area`, every place is in fractions of that square. */
export interface FaceCrop {
  /** In the photo's pixels. It passes the edges of a photo that is narrower than it. */
  area: Box;
  face: FacePhoto;
  /** What may change. */
  outlines: Point[][];
  /** The zones could not be placed, so the one outline is the face's box. */
  wholeFace: boolean;
  pupilDistance: number;
}

const within = (value: number, a: number, b: number): number =>
  Math.min(Math.max(value, Math.min(a, b)), Math.max(a, b));

const cornersOf = ({ x, y, width, height }: Box): Point[] => [
  { x, y },
  { x: x + width, y },
  { x: x + width, y: y + height },
  { x, y: y + height },
];

function framedFace(photo: FacePhoto): Box {
  const frame = standardFraming(photo);
  const height = frame.height * FRAMED_FACE.height;
  const width = (height * USUAL_FACE_WIDTH * photo.height) / photo.width;
  const y = frame.y + frame.height * FRAMED_FACE.centerY - height / 2;
  return { x: frame.x + (frame.width - width) / 2, y, width, height };
}

function squareAround(points: Point[], size: Size): Box {
  const { x, y, width, height } = boundsOf(points.map(point => toPixels(point, size)));
  const longSide = Math.max(size.width, size.height);
  const side = Math.round(within(Math.max(width, height) * ROOM, SMALLEST_SIDE, longSide));
  return {
    x: Math.round(within(x + (width - side) / 2, 0, size.width - side)),
    y: Math.round(within(y + (height - side) / 2, 0, size.height - side)),
    width: side,
    height: side,
  };
}

export const mapContours = (contours: FaceContours, move: (point: Point) => Point): FaceContours =>
  Object.fromEntries(
    Object.entries(contours).map(([name, points]) => [name, points.map(move)]),
  ) as FaceContours;

export function planCrop(photo: FacePhoto, selections: ProjectionRequest['selections']): FaceCrop {
  const polygons = zonePolygons(photo.contours, photo);
  const zones = selections.map(({ zoneCode, polygon }) => polygon ?? polygons?.[zoneCode]);
  const placed = zones.every(zone => zone !== undefined);
  const box = cornersOf(photo.faceBox ?? framedFace(photo));
  const outlines = placed ? zones : [box];
  const area = squareAround([...cornersOf(framedFace(photo)), ...outlines.flat()], photo);

  const toCrop = ({ x, y }: Point): Point => ({
    x: (x * photo.width - area.x) / area.width,
    y: (y * photo.height - area.y) / area.height,
  });
  const contours = polygons && photo.contours && mapContours(photo.contours, toCrop);
  const faceBox = boundsOf(box.map(toCrop));
  const pupils = contours && pupilsOf(contours);
  return {
    area,
    face: { width: MODEL_SIDE, height: MODEL_SIDE, faceBox, contours },
    outlines: outlines.map(outline => outline.map(toCrop)),
    wholeFace: !placed,
    pupilDistance: pupils
      ? distance(pupils.left, pupils.right)
      : faceBox.height * USUAL_PUPIL_DISTANCE,
  };
}

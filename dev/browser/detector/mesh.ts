import {
  boundsOf,
  shortened,
  toDegrees,
  toFractions,
  type DetectedFace,
  type FaceContours,
  type Point,
  type Size,
} from '@semblante/domain';

/** In pixels of the picture; z runs away from the camera. */
interface Vector extends Point {
  z: number;
}
export type Mesh = Vector[];

/** The mesh's counterparts of the phone's 133 contour points, in the order of `FaceContours`. */
const CONTOUR_POINTS: Record<keyof FaceContours, number[]> = {
  oval: [
    10, 338, 297, 332, 284, 251, 389, 356, 454, 323, 361, 288, 397, 365, 379, 378, 400, 377, 152,
    148, 176, 149, 150, 136, 172, 58, 132, 93, 234, 127, 162, 21, 54, 103, 67, 109,
  ],
  leftBrowTop: [300, 293, 334, 296, 336],
  leftBrowBottom: [276, 283, 282, 295, 285],
  rightBrowTop: [70, 63, 105, 66, 107],
  rightBrowBottom: [46, 53, 52, 65, 55],
  leftEye: [263, 466, 388, 387, 386, 385, 384, 398, 362, 382, 381, 380, 374, 373, 390, 249],
  rightEye: [33, 246, 161, 160, 159, 158, 157, 173, 133, 155, 154, 153, 145, 144, 163, 7],
  upperLipTop: [61, 185, 40, 39, 37, 0, 267, 269, 270, 409, 291],
  upperLipBottom: [191, 80, 81, 82, 13, 312, 311, 310, 415],
  lowerLipTop: [95, 88, 178, 87, 14, 317, 402, 318, 324],
  lowerLipBottom: [146, 91, 181, 84, 17, 314, 405, 321, 375],
  noseBridge: [168, 4],
  noseBottom: [98, 2, 327],
  leftCheek: [425],
  rightCheek: [205],
};

// The outer eye corners, the cheeks' edges and the mouth's corners; then forehead to chin.
const ACROSS = [
  [33, 263],
  [234, 454],
  [61, 291],
];
const DOWN = [[10, 152]];

/** The mesh of a turned face comes out shorter, by this share in full profile. */
const SHRINKAGE = 0.1;

function directionOf(mesh: Mesh, spans: number[][]): Vector {
  const [x, y, z] = (['x', 'y', 'z'] as const).map(axis =>
    spans.reduce((sum, [from, to]) => sum + mesh[to][axis] - mesh[from][axis], 0),
  );
  const length = Math.hypot(x, y, z);
  return { x: x / length, y: y / length, z: z / length };
}

/** Its box is in pixels. */
export function faceFromMesh(mesh: Mesh): DetectedFace {
  const across = directionOf(mesh, ACROSS);
  const down = directionOf(mesh, DOWN);
  const bounds = boundsOf(mesh);
  const height = bounds.height / (1 - SHRINKAGE * across.z ** 2);
  return {
    yawDeg: toDegrees(Math.asin(across.z)),
    pitchDeg: toDegrees(Math.asin(across.z * down.x - across.x * down.z)),
    rollDeg: -toDegrees(Math.asin(across.y)),
    box: { ...bounds, y: bounds.y - (height - bounds.height) / 2, height },
  };
}

export function contoursFromMesh(mesh: Mesh, picture: Size): FaceContours {
  const lists = Object.entries(CONTOUR_POINTS).map(([name, indices]) => [
    name,
    indices.map(index => shortened(toFractions(mesh[index], picture))),
  ]);
  return Object.fromEntries(lists);
}

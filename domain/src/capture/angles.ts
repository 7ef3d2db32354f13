/** In the order they are taken. Each is named after the patient's cheek that it shows. */
export const ANGLES = ['frontal', 'left34', 'leftProfile', 'right34', 'rightProfile'] as const;
export type Angle = (typeof ANGLES)[number];

/** The order in which the rotate view passes through them. */
export const ROTATION_ORDER: readonly Angle[] = [
  'rightProfile',
  'right34',
  'frontal',
  'left34',
  'leftProfile',
];

export interface YawWindow {
  min: number;
  max: number;
  /** Where the guidance steers to. */
  ideal: number;
}

/** Degrees. Yaw is positive when the nose points to the right of an unmirrored picture. */
export const YAW_WINDOWS: Record<Angle, YawWindow> = {
  frontal: { min: -8, max: 8, ideal: 0 },
  left34: { min: -50, max: -25, ideal: -40 },
  leftProfile: { min: -180, max: -70, ideal: -90 },
  right34: { min: 25, max: 50, ideal: 40 },
  rightProfile: { min: 70, max: 180, ideal: 90 },
};

export const isInWindow = (angle: Angle, yawDeg: number): boolean =>
  yawDeg >= YAW_WINDOWS[angle].min && yawDeg <= YAW_WINDOWS[angle].max;

/** The angle whose shutter these faces enable: exactly one face, with its yaw in the window. */
export function angleOpenedBy(faces: readonly { yawDeg: number }[]): Angle | null {
  if (faces.length !== 1) return null;
  return ANGLES.find(angle => isInWindow(angle, faces[0].yawDeg)) ?? null;
}

export const isProfile = (angle: Angle): boolean =>
  angle === 'leftProfile' || angle === 'rightProfile';

/** −1 when the nose points to the picture's left, 1 to its right, 0 at the camera. */
export const noseDirection = (angle: Angle): number => Math.sign(YAW_WINDOWS[angle].ideal);

/** The first angle with no photo, or null when all five have one. */
export const firstMissingAngle = (photos: Partial<Record<Angle, unknown>>): Angle | null =>
  ANGLES.find(angle => !photos[angle]) ?? null;

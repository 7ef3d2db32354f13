import type { Angle, DetectedFace, Still } from '@semblante/domain';
import type { ComponentType, Ref } from 'react';
import type { ShotFiles } from '../../types/session';

export interface Shutter {
  /**
   * Writes an upright, unmirrored JPEG with no metadata and its thumbnail, then detects on it.
   * Rejects with the `ApiError` `storage_failed` when a file cannot be written.
   */
  takeStill(files: ShotFiles, options: { contours: boolean }): Promise<Still>;
}

export type CameraFault = 'noCamera' | 'interrupted' | 'failed';

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  /** The camera runs only while this is true. */
  active: boolean;
  /** The view being taken, for a source that has a picture for each. */
  angle: Angle;
  /** Called for each analysed frame, with boxes in fractions of the upright 3:4 picture. */
  onFaces(faces: DetectedFace[]): void;
  onFault(fault: CameraFault): void;
  /** An interruption has ended by itself. */
  onResumed(): void;
}

export interface Camera {
  /** Fills its parent, which is 3:4, with the live picture. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

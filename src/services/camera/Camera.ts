import type { DetectedFace, FaceContours, Size } from '@semblante/domain';
import type { ComponentType, Ref } from 'react';
import type { ShotFiles } from '../../types/session';

/** What was detected on a saved photo, in fractions of its size. */
export interface Still extends Size {
  faces: DetectedFace[];
  contours: FaceContours | null;
}

export interface Shutter {
  /** Writes an upright, unmirrored JPEG with no metadata and its thumbnail, then detects on it. */
  takeStill(files: ShotFiles, options: { contours: boolean }): Promise<Still>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  active: boolean;
  /** Called for each analysed frame, with boxes in fractions of the upright frame. */
  onFaces(faces: DetectedFace[]): void;
  onFault(fault: 'noCamera' | 'interrupted' | 'failed'): void;
}

export interface Camera {
  /** Fills its parent with the live picture. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

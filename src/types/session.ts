import type { Angle, NewCapture, Selection, SessionStatus, Size } from '@semblante/domain';
import type { FailureCode } from './failure';

export interface Picture {
  /** Its path in the `FileStore`, whether or not it is there yet. */
  file: string;
  /** Where to download it from; null while only this device has it. */
  url: string | null;
}

/** Where the camera writes one shot. */
export interface ShotFiles {
  photo: string;
  thumbnail: string;
}

export interface Shot extends NewCapture, Size {}

export interface CaptureView extends Shot {
  photo: Picture;
  thumbnail: Picture;
}

export interface ProjectionView {
  id: string;
  image: Picture;
  comparison: Picture;
  generative: boolean;
}

export interface SessionView {
  id: string;
  patientId: string;
  createdAt: string;
  status: SessionStatus;
  /**
   * draft: editable, on this device. queued: frozen, waiting to upload. saved: on the server.
   * elsewhere: the server holds part of it, and its draft is on another device.
   */
  place: 'draft' | 'queued' | 'saved' | 'elsewhere';
  captures: Partial<Record<Angle, CaptureView>>;
  selections: Selection[];
  /** Present only while it matches the frontal photo and the selections. */
  projection: ProjectionView | null;
  /** Why the last generation gave no picture. */
  errorCode: FailureCode | null;
  generationsLeft: number;
}

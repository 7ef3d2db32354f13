import { z } from 'zod';
import { ANGLES } from '../capture';
import type { ErrorCode } from '../errors';
import { boxSchema, faceContoursSchema, type Size } from '../face';
import { because, idSchema, instantSchema, limitArrayLength } from '../input';
import { LANGUAGES } from '../language';
import { selectionsSchema, type Selection } from './selections';

export type SessionStatus =
  'draft' | 'captured' | 'zoned' | 'generating' | 'projected' | 'refused' | 'failed' | 'saved';

const faceFields = {
  faceBox: boxSchema.nullable().default(null),
  contours: faceContoursSchema.nullable().default(null),
};

export const newCaptureSchema = z.object({
  id: idSchema,
  angle: z.enum(ANGLES),
  /** Null for a profile taken without the angle check. */
  yawDeg: z.number().min(-180).max(180).nullable().default(null),
  ...faceFields,
});
export type NewCapture = z.output<typeof newCaptureSchema>;

export const projectionRequestSchema = z
  .object({
    id: idSchema,
    patientId: idSchema,
    selections: selectionsSchema.refine(selections => selections.length > 0, because('required')),
    /** The watermark's language, when the device's is newer than the account's. */
    language: z.enum(LANGUAGES).optional(),
    ...faceFields,
  })
  // The server has no face detector, so without either field it could edit the background.
  .refine(({ contours, faceBox }) => contours !== null || faceBox !== null, {
    ...because('required'),
    path: ['faceBox'],
  });
export type ProjectionRequest = z.output<typeof projectionRequestSchema>;

export const sessionSaveSchema = z.object({
  id: idSchema,
  patientId: idSchema,
  createdAt: instantSchema,
  selections: selectionsSchema.default([]),
  captureIds: limitArrayLength(z.array(idSchema).min(1, because('required')), ANGLES.length).refine(
    ids => new Set(ids).size === ids.length,
  ),
  projectionId: idSchema.nullable().default(null),
});
export type SessionSave = z.output<typeof sessionSaveSchema>;

export interface Capture extends NewCapture, Size {
  imageUrl: string;
  thumbnailUrl: string;
}

export interface Projection {
  id: string;
  status: 'ok';
  /** The watermarked "after", the same size as the stored frontal photo. */
  imageUrl: string;
  /** Before and after side by side, for sharing. */
  comparisonUrl: string;
  model: string;
  /** Whether a generative model made it, so that the app says "AI" only when that is true. */
  generative: boolean;
}

export interface GeneratedProjection extends Projection {
  /** Generations left to the session. */
  remaining: number;
}

export interface Session {
  id: string;
  patientId: string;
  status: SessionStatus;
  createdAt: string;
  syncedAt: string | null;
  errorCode: ErrorCode | null;
  captures: Capture[];
  selections: Selection[];
  projection: Projection | null;
}

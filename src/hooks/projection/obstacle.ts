import type { FailureCode } from '../../types/failure';
import type { SessionView } from '../../types/session';

/** What the practitioner can do about it. */
export type WayOn = 'retry' | 'adjust' | 'retake' | 'consent' | 'save';

export interface Obstacle {
  /** `not_generated` is a draft whose selections have no simulation yet. */
  code: FailureCode | 'not_generated';
  way: WayOn;
}

const WAYS: Partial<Record<FailureCode, WayOn>> = {
  generation_refused: 'adjust',
  invalid_request: 'adjust',
  generation_limit: 'save',
  consent_required: 'consent',
  file_missing: 'retake',
  image_empty: 'retake',
  image_unreadable: 'retake',
  image_unsupported: 'retake',
  image_too_large: 'retake',
  image_too_many_pixels: 'retake',
};

const because = (code: FailureCode): Obstacle => ({ code, way: WAYS[code] ?? 'retry' });

/** What stands between a draft and a new simulation, if anything does. */
export function obstacleOf(session: SessionView, consented: boolean): Obstacle | null {
  const { status, errorCode, projection, generationsLeft, selections } = session;
  if (!consented) return because('consent_required');
  if (status === 'generating') return null;
  // Consent has been recorded again since that refusal.
  if (errorCode && errorCode !== 'consent_required') return because(errorCode);
  if (projection) return null;
  if (generationsLeft === 0) return because('generation_limit');
  return { code: 'not_generated', way: selections.length > 0 ? 'retry' : 'adjust' };
}

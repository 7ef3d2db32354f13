import type { FailureCode } from '../../types/failure';
import type { SessionView } from '../../types/session';

/** `not_generated`: the current selections have no projection, and no request has failed. */
export type BlockerCode = FailureCode | 'not_generated';

export type RecoveryAction = 'retry' | 'adjust' | 'retake' | 'consent' | 'save';

interface Preconditions {
  hasConsent: boolean;
  isOnline: boolean;
}

const RECOVERY_ACTIONS: Partial<Record<BlockerCode, RecoveryAction>> = {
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

/** Why `session` has no new projection. Null when it has one or is generating one. */
export function getBlockerCode(
  session: SessionView,
  { hasConsent, isOnline }: Preconditions,
): BlockerCode | null {
  const { status, errorCode, projection, generationsLeft } = session;
  if (!hasConsent) return 'consent_required';
  if (status === 'generating') return null;
  // `errorCode` persists until the next request, even after its precondition is met again.
  const isErrorStale = errorCode === 'consent_required' || (errorCode === 'offline' && isOnline);
  if (errorCode && !isErrorStale) return errorCode;
  if (projection) return null;
  return generationsLeft === 0 ? 'generation_limit' : 'not_generated';
}

export function getRecoveryAction(code: BlockerCode, { selections }: SessionView): RecoveryAction {
  return RECOVERY_ACTIONS[code] ?? (selections.length > 0 ? 'retry' : 'adjust');
}

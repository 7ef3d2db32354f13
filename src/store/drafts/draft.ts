import {
  ANGLES,
  choiceKey,
  LIMITS,
  zonePolygons,
  type Projection,
  type SessionStatus,
  type ZonePolygons,
} from '@semblante/domain';
import type { Draft, KeptShot } from './slice';

export const blankDraft = (id: string, patientId: string, createdAt: string): Draft => ({
  id,
  patientId,
  createdAt,
  shots: [],
  selections: [],
  generated: null,
  requestId: null,
  errorCode: null,
  generationsLeft: LIMITS.generationsPerSession,
  sent: false,
});

export const frontalOf = ({ shots }: Draft): KeptShot | undefined =>
  shots.find(({ angle }) => angle === 'frontal');

export function polygonsOf(draft: Draft): ZonePolygons | null {
  const frontal = frontalOf(draft);
  return frontal ? zonePolygons(frontal.contours, frontal) : null;
}

/** What a projection is made from: one frontal photo and one set of selections. */
export const basisOf = (draft: Draft): string =>
  [frontalOf(draft)?.id, ...draft.selections.map(choiceKey).sort()].join(' ');

export const projectionOf = (draft: Draft): Projection | null =>
  draft.generated?.basis === basisOf(draft) ? draft.generated.projection : null;

/** The last request and its failure were about a photo or selections that are no longer these. */
export const withoutRequest = (draft: Draft): Draft => ({
  ...draft,
  requestId: null,
  errorCode: null,
});

export function withShot(draft: Draft, shot: KeptShot): Draft {
  const shots = [...draft.shots.filter(({ angle }) => angle !== shot.angle), shot];
  if (shot.angle !== 'frontal') return { ...draft, shots };
  const polygons = polygonsOf({ ...draft, shots });
  const selections = draft.selections.map(selection => ({
    ...selection,
    polygon: polygons?.[selection.zoneCode] ?? null,
  }));
  return withoutRequest({ ...draft, shots, selections });
}

export function statusOf(draft: Draft): SessionStatus {
  const { errorCode, requestId, selections, shots } = draft;
  if (errorCode === 'generation_refused') return 'refused';
  // Offline, nothing was tried, so nothing has failed.
  if (errorCode && errorCode !== 'offline') return 'failed';
  if (requestId && !errorCode) return 'generating';
  if (projectionOf(draft)) return 'projected';
  if (selections.length > 0) return 'zoned';
  return shots.length === ANGLES.length ? 'captured' : 'draft';
}

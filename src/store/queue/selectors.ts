import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../state';
import { rowsOf } from '../table';
import type { Change, ChangeOf } from './slice';

const EMPTY_LANE: Change[] = [];

/** Each patient's changes in order, the lane with the oldest change first. */
export const selectLanes = createSelector([(state: RootState) => state.queue], queue => {
  const lanes = new Map<string, Change[]>();
  for (const change of rowsOf(queue).sort((a, b) => a.position - b.position)) {
    const lane = lanes.get(change.patientId) ?? [];
    lane.push(change);
    lanes.set(change.patientId, lane);
  }
  return lanes;
});

export const selectLane = (state: RootState, patientId: string): Change[] =>
  selectLanes(state).get(patientId) ?? EMPTY_LANE;

export const selectQueued = <Kind extends Change['kind']>(
  state: RootState,
  patientId: string,
  kind: Kind,
): ChangeOf<Kind>[] =>
  selectLane(state, patientId).filter((change): change is ChangeOf<Kind> => change.kind === kind);

export const selectQueuedSave = (
  state: RootState,
  session: { id: string; patientId: string },
): Change | undefined =>
  selectQueued(state, session.patientId, 'saveSession').find(
    ({ sessionId }) => sessionId === session.id,
  );

export const selectWaitingCount = createSelector(
  [(state: RootState) => state.queue],
  queue => Object.keys(queue).length,
);

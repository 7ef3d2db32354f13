import type { UnknownAction } from '@reduxjs/toolkit';
import { rootReducer, type RootState } from './state';

/**
 * A change that can be worked out, and so stored, before it is applied. A function is given the
 * state as the steps before it left it, and may throw to call the whole change off.
 */
export type Plan = UnknownAction | Plan[] | ((state: RootState) => Plan);

interface Outcome {
  actions: UnknownAction[];
  state: RootState;
}

export function workOut(plan: Plan, state: RootState): Outcome {
  const outcome: Outcome = { actions: [], state };
  const follow = (step: Plan): void => {
    if (Array.isArray(step)) step.forEach(follow);
    else if (typeof step === 'function') follow(step(outcome.state));
    else {
      outcome.actions.push(step);
      outcome.state = rootReducer(outcome.state, step);
    }
  };
  follow(plan);
  return outcome;
}

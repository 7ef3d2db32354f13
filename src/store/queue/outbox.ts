import { ApiError, failureCodeOf } from '../../services/api/ApiError';
import { isRefusal, reportUnexpected } from '../failures';
import { selectHasUnreadChange } from '../storage/unreadRecords';
import { backoffMs } from '../sync/backoff';
import type { Feed, Outbox, Scope } from '../Workspace';
import { afterRefusal } from './refusal';
import { selectLane, selectLanes } from './selectors';
import { send } from './send';
import { dropChanges, type Change } from './slice';

// Photos have their own, smaller allowance: many at once would time each other out on a slow line,
// and none of them should keep a small edit waiting.
const MOST_AT_ONCE = { photos: 2, text: 4 };

const weightOf = ({ kind }: Change): keyof typeof MOST_AT_ONCE =>
  kind === 'saveSession' ? 'photos' : 'text';

const describesPatient = ({ kind }: Change): boolean =>
  kind === 'createPatient' || kind === 'updatePatient';

interface Pause {
  failures: number;
  /** Null once the wait is over. */
  timer: ReturnType<typeof setTimeout> | null;
}

/** Sends `change` and dequeues it on success or permanent failure. Rejects if it must be retried. */
async function processChange(scope: Scope, feed: Feed, change: Change): Promise<void> {
  const { journal } = scope;
  const isQueued = (): boolean => change.id in journal.state().queue;
  await feed.started();
  if (!isQueued()) return;
  // The unread change may precede this one.
  if (selectHasUnreadChange(journal.state(), change.patientId)) {
    throw new ApiError('storage_failed');
  }

  const dequeueAction = dropChanges([change.id]);
  try {
    await journal.absorb([dequeueAction, await send(scope, change)]);
  } catch (error) {
    // A deletion or a consent withdrawal cancelled `change` while it was in flight.
    if (!isQueued()) return;
    const errorCode = failureCodeOf(error);
    if (!isRefusal(error) && errorCode !== 'file_missing') throw error;
    await journal.absorb([await afterRefusal(scope, change, errorCode), dequeueAction]);
  }
}

/** Sends the queue: each patient's changes in order, and patients independently of each other. */
export function createOutbox(scope: Scope, feed: Feed): Outbox {
  const { journal, services } = scope;
  const sending = new Map<string, Promise<void>>();
  const load = { photos: 0, text: 0 };
  const pauses = new Map<string, Pause>();

  function backOff(change: Change): void {
    const pause: Pause = { failures: (pauses.get(change.id)?.failures ?? 0) + 1, timer: null };
    pauses.set(change.id, pause);
    pause.timer = setTimeout(() => {
      pause.timer = null;
      sendWhatIsDue();
    }, backoffMs(pause.failures));
  }

  function endPause(changeId: string): void {
    clearTimeout(pauses.get(changeId)?.timer ?? undefined);
    pauses.delete(changeId);
  }

  const endPauses = (): void => [...pauses.keys()].forEach(endPause);

  function attempt(change: Change): Promise<void> {
    load[weightOf(change)] += 1;
    const ended = (): void => {
      load[weightOf(change)] -= 1;
      sending.delete(change.patientId);
      sendWhatIsDue();
    };
    const delivery = processChange(scope, feed, change);
    sending.set(change.patientId, delivery);
    delivery.then(
      () => {
        endPause(change.id);
        ended();
      },
      error => {
        reportUnexpected(services, error);
        if (journal.isOpen()) backOff(change);
        ended();
      },
    );
    return delivery;
  }

  function sendWhatIsDue(): void {
    if (!journal.isOpen() || !journal.state().sync.online) return;
    for (const [patientId, [first]] of selectLanes(journal.state())) {
      const hasRoom = load[weightOf(first)] < MOST_AT_ONCE[weightOf(first)];
      if (hasRoom && !sending.has(patientId) && !pauses.get(first.id)?.timer) void attempt(first);
    }
  }

  journal.watch((before, after) => {
    if (after.queue !== before.queue) sendWhatIsDue();
  });

  return {
    sendAll() {
      endPauses();
      sendWhatIsDue();
    },
    async sendPatient(patientId) {
      const lane = (): Change[] => selectLane(journal.state(), patientId);
      while (lane().some(describesPatient)) {
        const [first] = lane();
        endPause(first.id);
        await (sending.get(patientId) ?? attempt(first));
      }
    },
    stop: endPauses,
  };
}

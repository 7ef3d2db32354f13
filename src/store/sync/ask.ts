import { ApiError } from '../../services/api/ApiError';
import type { Workspace } from '../Workspace';
import type { AcceptRecord } from './freshness';

/** Goes before each read from the server. Offline, it rejects, so that no request is made. */
export async function readyToAsk({ journal, feed, freshness }: Workspace): Promise<AcceptRecord> {
  if (!journal.state().sync.online) throw new ApiError('offline');
  await feed.started();
  return freshness.beginRead();
}

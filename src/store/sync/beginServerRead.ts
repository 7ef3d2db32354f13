import { ApiError } from '../../services/api/ApiError';
import type { Workspace } from '../Workspace';
import type { AcceptRecord } from './freshness';

/** Call it before each read request. Rejects with `offline`, so that no request is sent. */
export async function beginServerRead({
  journal,
  feed,
  freshness,
}: Workspace): Promise<AcceptRecord> {
  if (!journal.state().sync.online) throw new ApiError('offline');
  await feed.started();
  return freshness.beginRead();
}

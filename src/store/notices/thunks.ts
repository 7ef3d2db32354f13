import { workspaceThunk } from '../thunk';
import { dropNotices } from './slice';

export const dismissNotice = workspaceThunk(({ journal }, id: string) =>
  journal.absorb(dropNotices([id])),
);

import type { projection as english } from '../en/projection';

export const projection: typeof english = {};

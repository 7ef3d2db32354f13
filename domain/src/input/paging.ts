import { z } from 'zod';
import { LIMITS } from '../limits';
import { because } from './fields';

export const PAGE_SIZE = 20;

export interface Page<Item> {
  items: Item[];
  /** The opaque cursor of the following page. */
  next: string | null;
}

export const pageQuerySchema = z.object({
  cursor: z.string().optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(LIMITS.pageSize, because('page_too_large'))
    .default(PAGE_SIZE),
});
export type PageQuery = z.input<typeof pageQuerySchema>;

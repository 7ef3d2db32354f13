import { takeTurns } from '../turns';

/** Gives the cursor of the page after the one it fetched. */
type FetchPage = (cursor?: string) => Promise<string | null>;

/** Fetches the pages that are missing of the first `count`, and tells whether more follow. */
type Pager = (count: number) => Promise<boolean>;

export function createPager(fetchPage: FetchPage): Pager {
  const inTurn = takeTurns();
  let fetched = 0;
  let next: string | null | undefined;
  return count =>
    inTurn(async () => {
      while (fetched < count && next !== null) {
        next = await fetchPage(next);
        fetched += 1;
      }
      return next !== null;
    });
}

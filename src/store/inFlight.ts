/** Joins the work that is running under `key`, or starts it. */
export function joinOrStart(
  running: Map<string, Promise<void>>,
  key: string,
  start: () => Promise<void>,
): Promise<void> {
  const work = running.get(key) ?? start().finally(() => running.delete(key));
  running.set(key, work);
  return work;
}

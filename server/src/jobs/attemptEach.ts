/** Works through all the items, so that one that fails holds up no other, and then fails too. */
export async function attemptEach<Item>(
  items: readonly Item[],
  work: (item: Item) => Promise<unknown>,
): Promise<void> {
  const failures: unknown[] = [];
  for (const item of items) await work(item).catch(failure => failures.push(failure));
  if (failures.length > 0) throw failures[0];
}

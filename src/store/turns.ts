export type InTurn = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one after the other. One that fails does not stop the next. */
export function takeTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return task => {
    const turn = last.then(task, task);
    last = turn;
    return turn;
  };
}

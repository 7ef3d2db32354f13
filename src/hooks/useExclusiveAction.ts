import { useRef, useState } from 'react';

/** Returns a function that calls `action` unless a previous call is still running. */
export function useExclusiveAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
): [runAction: (...args: Args) => Promise<void>, isRunning: boolean] {
  const [isRunning, setIsRunning] = useState(false);
  // `isRunning` alone would not block a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}

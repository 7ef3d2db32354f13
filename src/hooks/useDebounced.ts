import debounce from 'lodash-es/debounce';
import { useEffect, useMemo, useState } from 'react';

/** The text as it stood when the typing last paused. */
export function useDebounced(text: string, pauseMs: number): string {
  const [settled, setSettled] = useState(text);
  const settle = useMemo(() => debounce(setSettled, pauseMs), [pauseMs]);
  useEffect(() => {
    if (text !== settled) settle(text);
    return settle.cancel;
  }, [settle, settled, text]);
  return settled;
}

import { useEffect, useState } from 'react';

/** The value as it stood when it last held still for the delay. */
export function useDebounced<T extends string | number>(value: T, delayMs: number): T {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}

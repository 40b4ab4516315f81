import { useEffect, useState } from 'react';

/** Follows `value` once it has stayed the same for `delayMs`. */
export function useSettledValue<Value>(value: Value, delayMs: number): Value {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => {
    const timeoutId = setTimeout(() => setSettledValue(value), delayMs);
    return () => clearTimeout(timeoutId);
  }, [value, delayMs]);
  return settledValue;
}

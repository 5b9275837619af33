import { useState } from 'react';

/** Returns `value`, or the last one that was present. */
export function useLastValue<Value extends object>(
  value: Value | null | undefined,
): Value | null | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}

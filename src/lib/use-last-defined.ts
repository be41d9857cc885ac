import { useState } from 'react';

/** Keeps the last value after it becomes undefined, for a screen that closes after a deletion. */
export function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}

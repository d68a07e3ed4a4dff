import {useState} from 'react';

import {useTimeout} from '@/hooks/useTimeout';

/** Follows `value` once it has been unchanged for `delayMs`. */
export function useDelayedValue<Value>(value: Value, delayMs: number): Value {
  const [delayedValue, setDelayedValue] = useState(value);
  useTimeout(() => setDelayedValue(value), delayMs, value);
  return delayedValue;
}

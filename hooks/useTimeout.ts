import {useEffect, useEffectEvent} from 'react';

/**
 * Calls `onTimeout` after `delayMs`; null stops the timer. A change of
 * `restartKey` starts it again.
 */
export function useTimeout(
  onTimeout: () => void,
  delayMs: number | null,
  restartKey?: unknown,
): void {
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (delayMs !== null) {
      const timeoutId = setTimeout(() => handleTimeout(), delayMs);
      return () => clearTimeout(timeoutId);
    }
  }, [delayMs, restartKey]);
}

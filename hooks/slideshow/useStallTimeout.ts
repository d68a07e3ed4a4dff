import {useState} from 'react';

import {useTimeout} from '@/hooks/useTimeout';

const STALL_TIMEOUT_MS = 8_000;

/**
 * While `isEnabled`, calls `onStall` unless the returned function reports
 * progress at least every `STALL_TIMEOUT_MS`.
 */
export function useStallTimeout(
  isEnabled: boolean,
  onStall: () => void,
): () => void {
  const [progressCount, setProgressCount] = useState(0);

  useTimeout(onStall, isEnabled ? STALL_TIMEOUT_MS : null, progressCount);

  return () => setProgressCount(count => count + 1);
}

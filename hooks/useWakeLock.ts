import {useEffect} from 'react';

import {useServices} from '@/hooks/useServices';
import type {KeepAwakeTag} from '@/services/keepAwake';

/** Keeps the screen awake while the calling component is mounted. */
export function useWakeLock(tag: KeepAwakeTag): void {
  const {keepAwake} = useServices();

  useEffect(() => keepAwake.acquireWakeLock(tag), [keepAwake, tag]);
}

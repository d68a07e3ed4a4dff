import {type RefObject, useEffect, useRef} from 'react';
import type {HostInstance} from 'react-native';

import {DURATION_MS} from '@/constants/theme';
import {useServices} from '@/hooks/useServices';

/** Moves a screen reader to the referenced view, again for each `contentKey`. */
export function useScreenReaderFocus(
  contentKey: string,
): RefObject<HostInstance | null> {
  const {accessibility} = useServices();
  const viewRef = useRef<HostInstance>(null);

  useEffect(() => {
    // A view takes no focus while its entering animation keeps it off screen.
    const timeoutId = setTimeout(() => {
      if (viewRef.current) {
        accessibility.focusView(viewRef.current);
      }
    }, DURATION_MS.long);
    return () => clearTimeout(timeoutId);
  }, [accessibility, contentKey]);

  return viewRef;
}

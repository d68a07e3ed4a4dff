import {type RefObject, useRef} from 'react';
import type {HostInstance} from 'react-native';

import {DURATION_MS} from '@/constants/theme';
import {useServices} from '@/hooks/useServices';
import {useTimeout} from '@/hooks/useTimeout';

/** Moves a screen reader to the referenced view, again for each `contentKey`. */
export function useScreenReaderFocus(
  contentKey: string,
): RefObject<HostInstance | null> {
  const {accessibility} = useServices();
  const viewRef = useRef<HostInstance>(null);

  function focusView(): void {
    if (viewRef.current) {
      accessibility.focusView(viewRef.current);
    }
  }

  // A view takes no focus while its entering animation keeps it off screen.
  useTimeout(focusView, DURATION_MS.long, contentKey);

  return viewRef;
}

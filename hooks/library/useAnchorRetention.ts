import {useRoute} from 'expo-router/react-navigation';
import {type RefObject, useLayoutEffect} from 'react';

import type {DayKey} from '@/domain/dayKey';
import type {GridAnchor} from '@/domain/grid/gridAnchor';
import {useStores} from '@/hooks/useStores';

/** Saves the anchor when a lock unmounts the grid, and restores it afterwards. */
export function useAnchorRetention(
  anchorRef: RefObject<GridAnchor | null>,
  dayKey: DayKey | null,
): void {
  const {gridPositionStore, lockSessionStore} = useStores();
  const routeKey = useRoute().key;

  useLayoutEffect(() => {
    const {savePosition, takePosition} = gridPositionStore.getState();
    const position = takePosition(routeKey);
    if (position?.dayKey === dayKey) {
      anchorRef.current = position.anchor;
    }

    return () => {
      if (lockSessionStore.getState().session.mode !== 'off') {
        savePosition(routeKey, {anchor: anchorRef.current, dayKey});
      }
    };
  }, [gridPositionStore, lockSessionStore, routeKey, anchorRef, dayKey]);
}

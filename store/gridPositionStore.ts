import {createStore, type StoreApi} from 'zustand/vanilla';

import type {DayKey} from '@/domain/dayKey';
import type {GridAnchor} from '@/domain/grid/gridAnchor';

type GridPosition = {
  /** Null at the top of the list. */
  anchor: GridAnchor | null;
  /** The day that the grid was filtered to, if any. */
  dayKey: DayKey | null;
};

/** The positions of the grids that a lock has unmounted, by route key. */
export type GridPositionStore = StoreApi<{
  savePosition: (routeKey: string, position: GridPosition) => void;
  /** Removes the saved position and returns it. */
  takePosition: (routeKey: string) => GridPosition | undefined;
}>;

export function createGridPositionStore(): GridPositionStore {
  const positionsByRouteKey = new Map<string, GridPosition>();

  return createStore(() => ({
    savePosition: (routeKey, position) => {
      positionsByRouteKey.set(routeKey, position);
    },
    takePosition: routeKey => {
      const position = positionsByRouteKey.get(routeKey);
      positionsByRouteKey.delete(routeKey);
      return position;
    },
  }));
}

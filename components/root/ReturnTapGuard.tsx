import {useNavigationState} from 'expo-router/react-navigation';
import {type ReactNode, useState} from 'react';

import {DoubleTapGuard} from '@/components/common/DoubleTapGuard';

/** Keeps a double tap on Back or Close from reaching the screen that it uncovers. */
export function ReturnTapGuard({routeKey}: {routeKey: string}): ReactNode {
  const topRoute = useNavigationState(state => state.routes[state.index]);
  const isCovered = topRoute.key !== routeKey;
  const [coveringRouteName, setCoveringRouteName] = useState<string | null>(
    null,
  );
  if (isCovered && coveringRouteName !== topRoute.name) {
    setCoveringRouteName(topRoute.name);
  }

  // Preview takes the second tap itself, during its closing animation.
  const isGuardRequired =
    coveringRouteName !== null && coveringRouteName !== 'preview';

  return !isCovered && isGuardRequired && <DoubleTapGuard />;
}

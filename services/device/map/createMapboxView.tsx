import {setAccessToken, setTelemetryEnabled} from '@rnmapbox/maps';
import {once} from 'es-toolkit/function';
import {type ReactNode, useEffect, useState} from 'react';

import {MapboxMap} from '@/services/device/map/MapboxMap';
import type {Logger} from '@/services/logger';
import type {MapView, MapViewProps} from '@/services/mapView';

/** Null without a token, because Android crashes when it creates such a map. */
export function createMapboxView(
  accessToken: string | undefined,
  logger: Logger,
): MapView | null {
  const token = accessToken?.trim();
  if (!token) {
    return null;
  }

  // Deferred to the first map: Android's setTelemetryEnabled constructs one,
  // which needs the token and would delay the launch.
  const initializeMapbox = once(async () => {
    await setAccessToken(token);
    setTelemetryEnabled(false);
  });

  return function MapboxView(props: MapViewProps): ReactNode {
    const [isInitialized, setIsInitialized] = useState(false);

    useEffect(() => {
      initializeMapbox().then(
        () => setIsInitialized(true),
        (error: unknown) =>
          logger.logError('Failed to set the Mapbox access token', error),
      );
    }, []);

    return isInitialized ? <MapboxMap {...props} /> : null;
  };
}

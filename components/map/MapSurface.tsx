import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {MapLoad} from '@/hooks/map/useMapLoad';
import {useServices} from '@/hooks/useServices';
import {useTheme} from '@/hooks/useTheme';
import type {MapViewProps} from '@/services/mapView';

type MapSurfaceProps = Omit<MapViewProps, 'colorScheme' | 'onLoad'> & {
  mapLoad: MapLoad;
};

/**
 * The `MapView` in the theme's style. It stays mounted after a timeout, so that
 * a slow load still completes; the caller covers it until it is ready.
 */
export function MapSurface({
  mapLoad: {mapStatus, attemptNumber, completeLoad},
  markers,
  ...mapProps
}: MapSurfaceProps): ReactNode {
  const {MapView} = useServices();
  const {colorScheme} = useTheme();
  const isReady = mapStatus === 'ready';

  if (!MapView || mapStatus === 'offline') {
    return null;
  }

  return (
    <View
      aria-hidden={!isReady}
      collapsable={false}
      style={StyleSheet.absoluteFill}
    >
      <MapView
        key={attemptNumber}
        {...mapProps}
        colorScheme={colorScheme}
        markers={isReady ? markers : []}
        onLoad={completeLoad}
      />
    </View>
  );
}

import {type ReactNode, useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {Icon} from '@/components/common/Icon';
import {Skeleton} from '@/components/common/Skeleton';
import {UNAVAILABLE_NOTICES} from '@/components/map/MapPlaceholder';
import {MapSurface} from '@/components/map/MapSurface';
import {PinThumbnail} from '@/components/map/PinThumbnail';
import {SPACING} from '@/constants/theme';
import type {Asset} from '@/domain/asset';
import type {Coordinate} from '@/domain/coordinate';
import {useMapLoad} from '@/hooks/map/useMapLoad';
import {useTheme} from '@/hooks/useTheme';
import type {MapViewHandle} from '@/services/mapView';

const MAP_HEIGHT = 124;
const CAMERA_ZOOM = 5;
const PIN_SIZE = 42;

type MiniMapProps = {asset: Asset; coordinate: Coordinate};

export function MiniMap({asset, coordinate}: MiniMapProps): ReactNode {
  const {latitude, longitude} = coordinate;
  const {colors} = useTheme();
  const mapRef = useRef<MapViewHandle>(null);
  const mapLoad = useMapLoad();
  const {mapStatus} = mapLoad;

  // Paging to another asset moves the map, which is faster than loading one.
  useEffect(() => {
    if (mapStatus === 'ready') {
      mapRef.current?.moveCamera(
        {center: {latitude, longitude}, zoom: CAMERA_ZOOM},
        0,
      );
    }
  }, [mapStatus, latitude, longitude]);

  return (
    <View style={styles.frame}>
      <MapSurface
        ref={mapRef}
        mapLoad={mapLoad}
        initialCamera={{center: coordinate, zoom: CAMERA_ZOOM}}
        markers={[
          {
            key: asset.id,
            coordinate,
            content: <PinThumbnail asset={asset} size={PIN_SIZE} />,
          },
        ]}
        isInteractive={false}
        attributionPosition={{left: SPACING.sm, bottom: SPACING.xs}}
      />
      {mapStatus !== 'ready' && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.notice,
            {backgroundColor: colors.cardBackground},
          ]}
        >
          {mapStatus === 'loading' ? (
            <Skeleton style={StyleSheet.absoluteFill} />
          ) : (
            <>
              <Icon icon={UNAVAILABLE_NOTICES[mapStatus].icon} color="accent" />
              <AppText variant="captionStrong" color="textSecondary" isCentered>
                {UNAVAILABLE_NOTICES[mapStatus].title}
              </AppText>
            </>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {height: MAP_HEIGHT},
  notice: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
});

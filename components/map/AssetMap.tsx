import {type ReactNode, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ScreenHeader} from '@/components/common/ScreenHeader';
import {ClusterPin} from '@/components/map/ClusterPin';
import {MapControls} from '@/components/map/MapControls';
import {MapOverlay} from '@/components/map/MapOverlay';
import {MapPlaceholder} from '@/components/map/MapPlaceholder';
import {MapSummary} from '@/components/map/MapSummary';
import {MapSurface} from '@/components/map/MapSurface';
import {YearFilter} from '@/components/map/YearFilter';
import {LimitedAccessBanner} from '@/components/permission/LimitedAccessBanner';
import {RADIUS, SPACING} from '@/constants/theme';
import type {MapSource} from '@/domain/map/mapSource';
import type {PinLayout} from '@/domain/map/pinLayout';
import {filterByYear} from '@/domain/map/yearFilter';
import {useMapCamera} from '@/hooks/map/useMapCamera';
import {useMapLoad} from '@/hooks/map/useMapLoad';
import {usePinLayout} from '@/hooks/map/usePinLayout';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {useTheme} from '@/hooks/useTheme';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {MapMarker, MapViewHandle} from '@/services/mapView';

/** North to south, so that no pin covers the count badge of the one below it. */
function createMarkers(layout: PinLayout): MapMarker[] {
  return [...layout.pins, ...layout.mergedPins]
    .sort(
      (first, second) => second.coordinate.latitude - first.coordinate.latitude,
    )
    .map(pin => ({
      key: pin.key,
      coordinate: pin.coordinate,
      content: <ClusterPin pin={pin} layout={layout} />,
    }));
}

/** `librarySource` has at least one located asset. */
export function AssetMap({
  librarySource,
}: {
  librarySource: MapSource;
}): ReactNode {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {isWide} = useWindowLayout();
  const {size, onLayout} = useLayoutSize();
  const [year, setYear] = useState<number | null>(null);
  const source = filterByYear(librarySource, year);
  const mapRef = useRef<MapViewHandle>(null);
  const mapLoad = useMapLoad();
  const {camera, trackCamera, commitCamera, changeZoom, fitSource} =
    useMapCamera(mapRef, source, size);
  const layout = usePinLayout(source, camera, size);
  const isReady = mapLoad.mapStatus === 'ready';
  const isSummaryFloating =
    isWide && (isReady || mapLoad.mapStatus === 'loading');
  // The map continues under the sheet's rounded corners.
  const sheetOverlap = isWide ? 0 : RADIUS.sheet;

  function selectYear(nextYear: number | null): void {
    setYear(nextYear);
    fitSource(filterByYear(librarySource, nextYear));
  }

  return (
    <View style={[styles.screen, {backgroundColor: colors.screenBackground}]}>
      <View
        testID="map-area"
        onLayout={onLayout}
        style={
          isSummaryFloating
            ? StyleSheet.absoluteFill
            : {flex: 1, marginBottom: -sheetOverlap}
        }
      >
        {layout && (
          <MapSurface
            ref={mapRef}
            mapLoad={mapLoad}
            initialCamera={layout.viewport.camera}
            markers={createMarkers(layout)}
            isInteractive
            attributionPosition={{
              left: insets.left + SPACING.md,
              bottom: sheetOverlap + SPACING.sm,
            }}
            onCameraChange={trackCamera}
            onIdle={commitCamera}
          />
        )}
        <MapOverlay isOpaque={!isReady} bottomInset={sheetOverlap}>
          <ScreenHeader title="Map">
            <YearFilter
              librarySource={librarySource}
              selectedYear={year}
              onSelect={selectYear}
            />
          </ScreenHeader>
          <LimitedAccessBanner />
          <MapPlaceholder mapLoad={mapLoad} />
          {isReady && layout && (
            <MapControls
              viewport={layout.viewport}
              onChangeZoom={changeZoom}
              onFit={() => fitSource(source)}
            />
          )}
        </MapOverlay>
      </View>
      <MapSummary source={source} layout={isReady ? layout : null} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, justifyContent: 'flex-end', overflow: 'hidden'},
});

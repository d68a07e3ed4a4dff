import {type ReactNode, use, useRef, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ScreenHeader} from '@/components/common/ScreenHeader';
import {CameraButtons} from '@/components/map/CameraButtons';
import {ClusterPin} from '@/components/map/ClusterPin';
import {LimitedAccessRow} from '@/components/map/LimitedAccessRow';
import {MapFrame} from '@/components/map/MapFrame';
import {MapOverlay} from '@/components/map/MapOverlay';
import {MapPlaceholder} from '@/components/map/MapPlaceholder';
import {MapSummary} from '@/components/map/MapSummary';
import {MapSurface} from '@/components/map/MapSurface';
import {YearFilter} from '@/components/map/YearFilter';
import {LimitedAccessBanner} from '@/components/permission/LimitedAccessBanner';
import {RADIUS, SPACING} from '@/constants/theme';
import type {PinLayout} from '@/domain/map/pinLayout';
import {filterByYear} from '@/domain/map/yearFilter';
import {useHasSidePanel} from '@/hooks/map/useHasSidePanel';
import {useMapCamera} from '@/hooks/map/useMapCamera';
import {useMapLoad} from '@/hooks/map/useMapLoad';
import {MapSourceContext} from '@/hooks/map/useMapSource';
import {usePinLayout} from '@/hooks/map/usePinLayout';
import {useHasLargeText} from '@/hooks/useHasLargeText';
import {useLayoutSize} from '@/hooks/useLayoutSize';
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

/** The map of a source that has at least one located asset. */
export function AssetMap(): ReactNode {
  const librarySource = use(MapSourceContext);
  const insets = useSafeAreaInsets();
  const hasSidePanel = useHasSidePanel();
  const hasLargeText = useHasLargeText();
  const {size, onLayout} = useLayoutSize();
  const [year, setYear] = useState<number | null>(null);
  const source = filterByYear(librarySource, year);
  const mapRef = useRef<MapViewHandle>(null);
  const mapLoad = useMapLoad();
  const {camera, trackCamera, commitCamera, changeZoom, fitSource} =
    useMapCamera(mapRef, source, size);
  const layout = usePinLayout(source, camera, size);
  const isReady = mapLoad.mapStatus === 'ready';
  const isAvailable = isReady || mapLoad.mapStatus === 'loading';
  // The map continues under the sheet's rounded corners.
  const sheetOverlap = hasSidePanel ? 0 : RADIUS.sheet;

  function selectYear(nextYear: number | null): void {
    setYear(nextYear);
    fitSource(filterByYear(librarySource, nextYear));
  }

  return (
    <MapFrame>
      <View
        testID="map-area"
        onLayout={onLayout}
        style={{flex: 1, marginBottom: -sheetOverlap}}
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
            <YearFilter selectedYear={year} onSelect={selectYear} />
          </ScreenHeader>
          {/* With large text the banner would cover most of the map. */}
          {!hasLargeText && <LimitedAccessBanner />}
          <MapPlaceholder mapLoad={mapLoad} />
          {isReady && layout && (
            <CameraButtons
              viewport={layout.viewport}
              onFit={() => fitSource(source)}
              onChangeZoom={changeZoom}
            />
          )}
        </MapOverlay>
      </View>
      <MapSummary year={year} layout={isAvailable ? layout : null}>
        {hasLargeText && <LimitedAccessRow />}
      </MapSummary>
    </MapFrame>
  );
}

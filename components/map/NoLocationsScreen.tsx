import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {type ReactNode, use} from 'react';
import {useStore} from 'zustand';

import {EmptyState} from '@/components/common/EmptyState';
import {LoadErrorState} from '@/components/common/LoadErrorState';
import {Screen} from '@/components/common/Screen';
import {MapHeader} from '@/components/map/MapHeader';
import {MapSkeleton} from '@/components/map/MapSkeleton';
import {LimitedAccessEmptyState} from '@/components/permission/LimitedAccessEmptyState';
import {useIndexFailure} from '@/hooks/map/useIndexFailure';
import {MapSourceContext} from '@/hooks/map/useMapSource';
import {useAssetNavigation} from '@/hooks/useAssetNavigation';
import {useLocale} from '@/hooks/useLocale';
import {usePhotoAccess} from '@/hooks/usePhotoAccess';
import {useStores} from '@/hooks/useStores';
import {formatCount} from '@/utils/numberFormat';

const EMPTY_MESSAGE =
  'Photos appear here when your camera is allowed to save where they were taken.';

/** Explains why the map has no located asset to show, or none yet. */
export function NoLocationsScreen(): ReactNode {
  const {assets, unlocatedCount} = use(MapSourceContext);
  const {libraryStore} = useStores();
  const locale = useLocale();
  const {openImport, openLibrary} = useAssetNavigation();
  const loadStatus = useStore(libraryStore, state => state.loadStatus);
  const {permissionStatus} = usePhotoAccess();
  const indexFailure = useIndexFailure();
  const isIndexing = unlocatedCount < assets.length && !indexFailure;

  function renderState(): ReactNode {
    if (loadStatus === 'error') {
      return <LoadErrorState />;
    }
    if (indexFailure) {
      return <EmptyState icon={TriangleAlert} {...indexFailure} />;
    }
    if (assets.length === 0 && permissionStatus === 'limited') {
      return <LimitedAccessEmptyState />;
    }
    if (assets.length === 0) {
      return (
        <EmptyState
          icon={MapPinOff}
          title="No places yet"
          message={EMPTY_MESSAGE}
          action={{label: 'Import files', onPress: openImport}}
        />
      );
    }
    return (
      <EmptyState
        icon={MapPinOff}
        title="No places yet"
        message={`You have ${formatCount(unlocatedCount, 'item', locale)} without location. ${EMPTY_MESSAGE}`}
        action={{label: 'Open Library', onPress: openLibrary}}
      />
    );
  }

  if (loadStatus === 'loading' || isIndexing) {
    return <MapSkeleton />;
  }

  return (
    <Screen>
      <MapHeader />
      {renderState()}
    </Screen>
  );
}

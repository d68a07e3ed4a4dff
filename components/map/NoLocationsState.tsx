import {useRouter} from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {useStore} from 'zustand';

import {EmptyState} from '@/components/common/EmptyState';
import {LoadErrorState} from '@/components/common/LoadErrorState';
import {MapSkeleton} from '@/components/map/MapSkeleton';
import type {MapSource} from '@/domain/map/mapSource';
import {useIndexProblem} from '@/hooks/map/useIndexProblem';
import {useLocale} from '@/hooks/useLocale';
import {useStores} from '@/hooks/useStores';
import {formatCount} from '@/utils/numberFormat';

/** Explains why the map has no located asset to show, or none yet. */
export function NoLocationsState({source}: {source: MapSource}): ReactNode {
  const {assets, unlocatedCount} = source;
  const {libraryStore} = useStores();
  const locale = useLocale();
  const router = useRouter();
  const loadStatus = useStore(libraryStore, state => state.loadStatus);
  const indexProblem = useIndexProblem();

  if (loadStatus === 'error') {
    return <LoadErrorState />;
  }
  if (indexProblem) {
    return <EmptyState icon={TriangleAlert} {...indexProblem} />;
  }
  const hasUnindexedAssets = unlocatedCount < assets.length;
  if (loadStatus === 'loading' || hasUnindexedAssets) {
    return <MapSkeleton />;
  }

  const advice =
    'Photos appear here when your camera is allowed to save where they were taken.';
  return (
    <EmptyState
      icon={MapPinOff}
      title="No places yet"
      message={
        unlocatedCount > 0
          ? `You have ${formatCount(unlocatedCount, 'item', locale)} without location. ${advice}`
          : advice
      }
      action={
        unlocatedCount > 0
          ? {label: 'Open Library', onPress: () => router.navigate('/library')}
          : undefined
      }
    />
  );
}

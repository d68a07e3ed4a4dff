import MapIcon from 'lucide-react-native/icons/map';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactNode} from 'react';

import {EmptyState} from '@/components/common/EmptyState';
import {PinSkeletons} from '@/components/map/PinSkeletons';
import type {MapLoad} from '@/hooks/map/useMapLoad';
import {useAsyncAction} from '@/hooks/useAsyncAction';

const OFFLINE_NOTICE = {icon: WifiOff, title: 'Map unavailable offline'};

export const UNAVAILABLE_NOTICES = {
  offline: OFFLINE_NOTICE,
  timedOut: OFFLINE_NOTICE,
  unconfigured: {icon: MapIcon, title: "Map isn't set up"},
};

/** Fills the map's area until the map is ready. */
export function MapPlaceholder({
  mapLoad: {mapStatus, retryLoad},
}: {
  mapLoad: MapLoad;
}): ReactNode {
  const {runAction} = useAsyncAction(retryLoad, "You're still offline");

  if (mapStatus === 'ready') {
    return null;
  }
  if (mapStatus === 'loading') {
    return <PinSkeletons />;
  }

  return (
    <EmptyState
      {...UNAVAILABLE_NOTICES[mapStatus]}
      message="You can still browse the photos and videos that have a location."
      action={
        mapStatus === 'unconfigured'
          ? undefined
          : {label: 'Try again', onPress: runAction}
      }
    />
  );
}

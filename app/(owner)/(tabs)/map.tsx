import type {ReactNode} from 'react';

import {Screen} from '@/components/common/Screen';
import {ScreenHeader} from '@/components/common/ScreenHeader';
import {AssetMap} from '@/components/map/AssetMap';
import {NoLocationsState} from '@/components/map/NoLocationsState';
import {LimitedAccessBanner} from '@/components/permission/LimitedAccessBanner';
import {useMapSource} from '@/hooks/map/useMapSource';

export default function MapRoute(): ReactNode {
  const librarySource = useMapSource();

  if (librarySource.locatedCount > 0) {
    return <AssetMap librarySource={librarySource} />;
  }

  return (
    <Screen>
      <ScreenHeader title="Map" />
      <LimitedAccessBanner />
      <NoLocationsState source={librarySource} />
    </Screen>
  );
}

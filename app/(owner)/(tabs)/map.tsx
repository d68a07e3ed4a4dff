import type {ReactNode} from 'react';

import {AssetMap} from '@/components/map/AssetMap';
import {NoLocationsScreen} from '@/components/map/NoLocationsScreen';
import {MapSourceContext, useMapSource} from '@/hooks/map/useMapSource';

export default function MapRoute(): ReactNode {
  const source = useMapSource();

  return (
    <MapSourceContext value={source}>
      {source.locatedCount > 0 ? <AssetMap /> : <NoLocationsScreen />}
    </MapSourceContext>
  );
}

import type {ReactNode} from 'react';

import {AssetMap} from '@/components/map/AssetMap';
import {NoLocationsScreen} from '@/components/map/NoLocationsScreen';
import {useMapSource} from '@/hooks/map/useMapSource';

export default function MapRoute(): ReactNode {
  const source = useMapSource();

  return source.locatedCount > 0 ? (
    <AssetMap librarySource={source} />
  ) : (
    <NoLocationsScreen source={source} />
  );
}

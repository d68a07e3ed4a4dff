import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactNode} from 'react';

import {ListGroup} from '@/components/common/ListGroup';
import {ListRow} from '@/components/common/ListRow';
import {MiniMap} from '@/components/map/MiniMap';
import type {Asset} from '@/domain/asset';
import {useAssetCoordinate} from '@/hooks/map/useAssetCoordinate';
import {useLocale} from '@/hooks/useLocale';
import {useServices} from '@/hooks/useServices';
import {formatCoordinate} from '@/utils/mapLabels';

/** The mini map and coordinates. Renders nothing without a location. */
export function AssetLocationCard({asset}: {asset: Asset}): ReactNode {
  const {MapView} = useServices();
  const locale = useLocale();
  const coordinate = useAssetCoordinate(asset);

  if (!coordinate) {
    return null;
  }

  return (
    <ListGroup>
      {MapView && <MiniMap asset={asset} coordinate={coordinate} />}
      <ListRow icon={MapPin} label={formatCoordinate(coordinate, locale)} />
    </ListGroup>
  );
}

import type {ReactNode} from 'react';

import type {Asset} from '@/domain/asset';

/** The mini map and coordinates. Renders nothing without a location. */
export function AssetLocationCard(_props: {asset: Asset}): ReactNode {
  return null;
}

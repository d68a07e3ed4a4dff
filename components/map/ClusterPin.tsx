import type {ReactNode} from 'react';

import {PinBadge} from '@/components/map/PinBadge';
import {PinPressable} from '@/components/map/PinPressable';
import {PinThumbnail} from '@/components/map/PinThumbnail';
import {PinTransition} from '@/components/map/PinTransition';
import {PeekArea, type PeekTarget} from '@/components/peek/PeekArea';
import {getMapScope, getPinAssets} from '@/domain/map/mapScope';
import type {Pin, PinLayout} from '@/domain/map/pinLayout';
import {useAssetNavigation} from '@/hooks/useAssetNavigation';
import {useLocale} from '@/hooks/useLocale';
import {formatDateRange} from '@/utils/mapLabels';
import {formatCount} from '@/utils/numberFormat';

type ClusterPinProps = {pin: Pin; layout: PinLayout};

export function ClusterPin({pin, layout}: ClusterPinProps): ReactNode {
  const locale = useLocale();
  const {openGrid} = useAssetNavigation();
  const {assetCount} = pin.cluster;
  const countLabel = formatCount(assetCount, 'item', locale);

  function openPin(): void {
    openGrid(getMapScope('This place', getPinAssets(layout, pin)));
  }

  function getPeekTarget(): PeekTarget {
    const assets = getPinAssets(layout, pin);
    return {
      assets,
      title: formatDateRange(assets, locale),
      subtitle: countLabel,
      onOpen: openPin,
    };
  }

  return (
    <PinTransition isMerged={pin.isMerged} parentOffset={pin.parentOffset}>
      <PeekArea isEnabled={!pin.isMerged} getTarget={getPeekTarget}>
        <PinPressable
          testID={pin.isMerged ? undefined : 'cluster-pin'}
          aria-label={countLabel}
          onPress={openPin}
        >
          <PinThumbnail asset={pin.newestAsset} />
          {assetCount > 1 && <PinBadge assetCount={assetCount} />}
        </PinPressable>
      </PeekArea>
    </PinTransition>
  );
}

import {type ReactNode, useState} from 'react';
import type {LongPressGesture} from 'react-native-gesture-handler';
import {useStore} from 'zustand';

import {BrowsingHint} from '@/components/lock/display/BrowsingHint';
import {DisplayCaption} from '@/components/lock/display/DisplayCaption';
import {PagerBackground} from '@/components/lock/display/PagerBackground';
import {AssetPager} from '@/components/pager/AssetPager';
import {createAssetList} from '@/domain/assetList';
import {useLockSettings} from '@/hooks/lock/useLockSettings';
import {useLocale} from '@/hooks/useLocale';
import {useStores} from '@/hooks/useStores';
import {formatPosition} from '@/utils/positionFormat';

export function LockedPager({
  unlockGesture,
}: {
  unlockGesture: LongPressGesture;
}): ReactNode {
  const {lockedAssetsStore, lockSessionStore} = useStores();
  const {assets, assetIndex, setAssetIndex} = useStore(lockedAssetsStore);
  const {recordTouch} = lockSessionStore.getState();
  const {settings} = useLockSettings();
  const locale = useLocale();
  const [isZoomed, setIsZoomed] = useState(false);
  const asset = assets[assetIndex];
  const hasSeveralAssets = assets.length > 1;
  const positionLabel = formatPosition(assetIndex, assets.length, locale);

  function showAsset(nextAssetIndex: number): void {
    // A screen reader pages without sending a touch.
    recordTouch();
    setAssetIndex(nextAssetIndex);
  }

  return (
    <>
      {settings.backgroundKind === 'blurred' && (
        <PagerBackground asset={asset} />
      )}
      <AssetPager
        assets={createAssetList(assets)}
        assetIndex={assetIndex}
        isLocked
        simultaneousGesture={unlockGesture}
        onIndexChange={showAsset}
        onZoomChange={setIsZoomed}
        // An active gesture cancels the touch events that LockedScreen observes.
        onDrag={recordTouch}
      />
      {!isZoomed && (
        <DisplayCaption
          asset={asset}
          positionLabel={hasSeveralAssets ? positionLabel : undefined}
        />
      )}
      {!isZoomed && hasSeveralAssets && <BrowsingHint />}
    </>
  );
}

import type {ReactNode} from 'react';
import {useStore} from 'zustand';

import {BrowsingHint} from '@/components/lock/display/BrowsingHint';
import {DisplayCaption} from '@/components/lock/display/DisplayCaption';
import {PagerBackground} from '@/components/lock/display/PagerBackground';
import {AssetPager} from '@/components/pager/AssetPager';
import {MIN_TOUCH_TARGET} from '@/constants/theme';
import {useLockSettings} from '@/hooks/lock/useLockSettings';
import {useLocale} from '@/hooks/useLocale';
import {useStores} from '@/hooks/useStores';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import {formatNumber} from '@/utils/numberFormat';

export function LockedPager(): ReactNode {
  const {lockedAssetsStore, lockSessionStore} = useStores();
  const {assets, assetIndex, setAssetIndex} = useStore(lockedAssetsStore);
  const {settings} = useLockSettings();
  const locale = useLocale();
  const {height} = useWindowLayout();
  const asset = assets[assetIndex];
  const hasSeveralAssets = assets.length > 1;
  const positionLabel = `${formatNumber(assetIndex + 1, locale)} of ${formatNumber(assets.length, locale)}`;

  function showAsset(nextAssetIndex: number): void {
    // A screen reader pages without sending a touch.
    lockSessionStore.getState().recordTouch();
    setAssetIndex(nextAssetIndex);
  }

  return (
    <>
      {settings.backgroundKind === 'blurred' && (
        <PagerBackground asset={asset} />
      )}
      <AssetPager
        assets={assets}
        assetIndex={assetIndex}
        onIndexChange={showAsset}
        isLocked
        // Keeps a download status in the middle, clear of the caption and hint.
        controlInsets={{
          top: 0,
          left: 0,
          right: 0,
          bottom: (height - MIN_TOUCH_TARGET) / 2,
        }}
      />
      <DisplayCaption
        asset={asset}
        positionLabel={hasSeveralAssets ? positionLabel : undefined}
      />
      {hasSeveralAssets && <BrowsingHint />}
    </>
  );
}

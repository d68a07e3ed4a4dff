import {type Href, useRouter} from 'expo-router';

import type {AssetScope} from '@/domain/assetScope';
import type {DayKey} from '@/domain/dayKey';
import type {Rect} from '@/domain/geometry';
import {useStores} from '@/hooks/useStores';
import type {ThumbnailLocator} from '@/store/thumbnailLocatorStore';

type PreviewOrigin = {
  originFrame: Rect | null;
  locateThumbnail: ThumbnailLocator | null;
};

type AssetNavigation = {
  openPreview: (
    scope: AssetScope,
    assetId: string,
    origin?: PreviewOrigin,
  ) => void;
  openSlideshow: (scope: AssetScope, assetId: string) => void;
  openGrid: (scope: AssetScope) => void;
  openLibrary: () => void;
  openImport: () => void;
  /** Opens the Library tab filtered to `dayKey`. */
  openDay: (dayKey: DayKey) => void;
};

const NO_ORIGIN: PreviewOrigin = {originFrame: null, locateThumbnail: null};

export function useAssetNavigation(): AssetNavigation {
  const router = useRouter();
  const {scopeStore, thumbnailLocatorStore} = useStores();
  const {registerScope} = scopeStore.getState();

  function openTab(href: Href): void {
    // Navigating from a screen above the tabs would push a second set of tabs.
    if (router.canDismiss()) {
      router.dismissAll();
    }
    router.navigate(href, {withAnchor: true});
  }

  return {
    openPreview: (scope, assetId, origin = NO_ORIGIN) => {
      thumbnailLocatorStore.setState(origin);
      router.navigate({
        pathname: '/preview',
        params: {scopeId: registerScope(scope), assetId},
      });
    },
    openSlideshow: (scope, assetId) =>
      router.navigate({
        pathname: '/slideshow',
        params: {scopeId: registerScope(scope), assetId},
      }),
    openGrid: scope =>
      router.navigate({
        pathname: '/grid',
        params: {scopeId: registerScope(scope)},
      }),
    openLibrary: () => openTab('/library'),
    openImport: () => openTab('/settings/import'),
    openDay: dayKey => openTab({pathname: '/library', params: {dayKey}}),
  };
}

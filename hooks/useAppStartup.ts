import {Inter_400Regular} from '@expo-google-fonts/inter/400Regular';
import {Inter_500Medium} from '@expo-google-fonts/inter/500Medium';
import {Inter_600SemiBold} from '@expo-google-fonts/inter/600SemiBold';
import {Inter_800ExtraBold} from '@expo-google-fonts/inter/800ExtraBold';
import {useFonts} from 'expo-font';
import {useEffect, useState} from 'react';
import {weakMapMemoize} from 'reselect';

import type {Services} from '@/services/services';
import {createStores, type Stores} from '@/store/createStores';
import {restoreStores, startStoreSync} from '@/store/storeLifecycle';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_800ExtraBold,
};

/**
 * The stores live as long as `services`, not in React state: Android mounts the
 * root component again when it recreates the activity, which must not end a lock.
 */
const getStores = weakMapMemoize(createStores);

const startStoresOnce = weakMapMemoize(async (services: Services) => {
  const stores = getStores(services);
  try {
    await restoreStores(stores);
  } catch (error) {
    services.logger.logError('Failed to restore stored state', error);
  }
  startStoreSync(stores);
});

/** Hides the splash screen once the app `isReady` to render. */
export function useAppStartup(services: Services): {
  stores: Stores;
  isReady: boolean;
} {
  const [hasLoadedFonts, fontError] = useFonts(FONTS);
  const [isRestored, setIsRestored] = useState(false);
  const isReady = isRestored && (hasLoadedFonts || fontError !== null);

  useEffect(() => {
    void startStoresOnce(services).finally(() => setIsRestored(true));
  }, [services]);

  useEffect(() => {
    if (isReady) {
      services.appLifecycle.hideSplashScreen();
    }
  }, [isReady, services]);

  return {stores: getStores(services), isReady};
}

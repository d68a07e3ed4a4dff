import {Inter_400Regular} from '@expo-google-fonts/inter/400Regular';
import {Inter_500Medium} from '@expo-google-fonts/inter/500Medium';
import {Inter_600SemiBold} from '@expo-google-fonts/inter/600SemiBold';
import {Inter_800ExtraBold} from '@expo-google-fonts/inter/800ExtraBold';
import {useFonts} from 'expo-font';
import {useEffect, useState} from 'react';

import type {Services} from '@/services/services';
import type {Stores} from '@/store/createStores';
import {restoreStores, startStoreSync} from '@/store/storeLifecycle';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_800ExtraBold,
};

/** Returns true, and hides the splash screen, once the app can render. */
export function useAppStartup(services: Services, stores: Stores): boolean {
  const [hasLoadedFonts, fontError] = useFonts(FONTS);
  const [isRestored, setIsRestored] = useState(false);
  const isReady = isRestored && (hasLoadedFonts || fontError !== null);

  useEffect(() => {
    restoreStores(stores)
      .catch((error: unknown) =>
        services.logger.logError('Failed to restore stored state', error),
      )
      .finally(() => setIsRestored(true));
  }, [services, stores]);

  useEffect(() => {
    if (isRestored) {
      return startStoreSync(stores);
    }
  }, [isRestored, stores]);

  useEffect(() => {
    if (isReady) {
      services.appLifecycle.hideSplashScreen();
    }
  }, [isReady, services]);

  return isReady;
}

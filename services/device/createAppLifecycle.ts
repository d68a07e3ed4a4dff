import * as SplashScreen from 'expo-splash-screen';
import {AppState} from 'react-native';

import type {AppLifecycle} from '@/services/appLifecycle';

export function createAppLifecycle(): AppLifecycle {
  void SplashScreen.preventAutoHideAsync();

  return {
    subscribeToForeground: listener => {
      let wasForeground = AppState.currentState !== 'background';
      const subscription = AppState.addEventListener('change', appState => {
        const isForeground = appState === 'active';
        if (appState !== 'inactive' && isForeground !== wasForeground) {
          wasForeground = isForeground;
          listener(isForeground);
        }
      });
      return () => subscription.remove();
    },
    hideSplashScreen: () => SplashScreen.hide(),
  };
}

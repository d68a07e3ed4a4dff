import {NavigationBar} from 'expo-navigation-bar';
import {Platform} from 'react-native';

import type {SystemBars} from '@/services/systemBars';

function setNavigationBarHidden(isHidden: boolean): void {
  if (Platform.OS === 'android') {
    NavigationBar.setHidden(isHidden);
  }
}

export function createSystemBars(): SystemBars {
  return {
    hideNavigationBar: () => {
      setNavigationBarHidden(true);
      return () => setNavigationBarHidden(false);
    },
  };
}

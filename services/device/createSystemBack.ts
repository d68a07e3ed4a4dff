import {BackHandler} from 'react-native';

import type {SystemBack} from '@/services/systemBack';

export function createSystemBack(): SystemBack {
  return {
    interceptBack: listener => {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          listener();
          return true;
        },
      );
      return () => subscription.remove();
    },
  };
}

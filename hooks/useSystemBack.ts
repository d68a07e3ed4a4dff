import {useEffect, useEffectEvent} from 'react';

import {useServices} from '@/hooks/useServices';

/** Calls `onBack` instead of navigating back on Android while `isEnabled`. */
export function useSystemBack(isEnabled: boolean, onBack: () => void): void {
  const {systemBack} = useServices();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (isEnabled) {
      return systemBack.interceptBack(() => handleBack());
    }
  }, [isEnabled, systemBack]);
}

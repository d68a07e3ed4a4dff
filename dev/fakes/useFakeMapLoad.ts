import {noop} from 'es-toolkit/function';
import {useEffect, useEffectEvent} from 'react';

import type {FakeDevice} from '@/dev/fakes/fakeDevice';

/**
 * Calls `onLoad` after the call `loadMap`. If that fails or the device is
 * offline nothing is reported, as with Mapbox on Android.
 */
export function useFakeMapLoad(device: FakeDevice, onLoad: () => void): void {
  const reportLoad = useEffectEvent(onLoad);

  useEffect(() => {
    let isMounted = true;
    device.beginCall('loadMap').then(() => {
      if (isMounted && device.state.getState().isOnline) {
        reportLoad();
      }
    }, noop);
    return () => {
      isMounted = false;
    };
  }, [device]);
}

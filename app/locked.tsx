import {Redirect} from 'expo-router';
import {type ReactNode, useState} from 'react';

import {LockedScreen} from '@/components/lock/display/LockedScreen';
import {useIsLocked} from '@/hooks/lock/useIsLocked';

export default function LockedRoute(): ReactNode {
  const isLocked = useIsLocked();
  const [isOpenedByLink] = useState(!isLocked);

  if (isLocked) {
    return <LockedScreen />;
  }
  // After an unlock, the root layout restores the owner's route.
  return isOpenedByLink && <Redirect href="/" />;
}

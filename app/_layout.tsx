import {Stack} from 'expo-router';
import {type ReactNode, useState} from 'react';

import {DoubleTapGuard} from '@/components/common/DoubleTapGuard';
import {useIsLocked} from '@/hooks/lock/useIsLocked';
import {useOwnerRouteRestoration} from '@/hooks/lock/useOwnerRouteRestoration';
import {useTheme} from '@/hooks/useTheme';

export default function RootLayout(): ReactNode {
  const {colors} = useTheme();
  const isLocked = useIsLocked();
  const [hasBeenLocked, setHasBeenLocked] = useState(false);
  if (isLocked && !hasBeenLocked) {
    setHasBeenLocked(true);
  }
  useOwnerRouteRestoration();

  return (
    <>
      {/* A transition would keep the owner's screen visible after a lock starts. */}
      <Stack screenOptions={{headerShown: false, animation: 'none'}}>
        <Stack.Protected guard={!isLocked} redirectTo="locked">
          <Stack.Screen name="(owner)" />
          <Stack.Screen name="+not-found" />
        </Stack.Protected>
        <Stack.Screen
          name="locked"
          dangerouslySingular
          options={{
            gestureEnabled: false,
            autoHideHomeIndicator: true,
            contentStyle: {backgroundColor: colors.mediaBackground},
          }}
        />
      </Stack>
      {/* The Unlock button lies over the tab bar. */}
      {hasBeenLocked && !isLocked && <DoubleTapGuard />}
    </>
  );
}

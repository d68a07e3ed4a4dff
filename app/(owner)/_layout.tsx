import {Stack} from 'expo-router';
import type {ReactNode} from 'react';
import {useStore} from 'zustand';

import {AppErrorBoundary} from '@/components/common/AppErrorBoundary';
import {PermissionGate} from '@/components/permission/PermissionGate';
import {OwnerScreenLayout} from '@/components/root/OwnerScreenLayout';
import {useStores} from '@/hooks/useStores';
import {useTheme} from '@/hooks/useTheme';
import {useToastLifecycle} from '@/hooks/useToastLifecycle';

export const unstable_settings = {anchor: '(tabs)'};

export default function OwnerLayout(): ReactNode {
  const {permissionStore} = useStores();
  const {colors} = useTheme();
  const isUndetermined = useStore(
    permissionStore,
    state => state.permissionStatus === 'undetermined',
  );
  useToastLifecycle();

  if (isUndetermined) {
    return <PermissionGate />;
  }

  const mediaScreenOptions = {
    presentation: 'fullScreenModal',
    animation: 'fade',
    contentStyle: {backgroundColor: colors.mediaBackground},
  } as const;

  return (
    <AppErrorBoundary>
      <Stack
        screenOptions={{
          headerShown: false,
          contentStyle: {backgroundColor: colors.screenBackground},
        }}
        screenLayout={({children, route}) => (
          <OwnerScreenLayout route={route}>{children}</OwnerScreenLayout>
        )}
      >
        <Stack.Screen name="(tabs)" />
        {/* A full-screen back swipe would take over drag selection. */}
        <Stack.Screen name="grid" options={{fullScreenGestureEnabled: false}} />
        <Stack.Screen
          name="preview"
          options={{
            presentation: 'transparentModal',
            animation: 'none',
            contentStyle: {backgroundColor: 'transparent'},
          }}
        />
        <Stack.Screen name="editor" options={mediaScreenOptions} />
        <Stack.Screen
          name="slideshow"
          options={{...mediaScreenOptions, autoHideHomeIndicator: true}}
        />
      </Stack>
    </AppErrorBoundary>
  );
}

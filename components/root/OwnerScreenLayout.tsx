import {useIsFocused} from 'expo-router';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {OverlayHost} from '@/components/common/OverlayHost';
import {Toast} from '@/components/common/Toast';
import {ReturnTapGuard} from '@/components/root/ReturnTapGuard';

const MEDIA_ROUTE_NAMES = ['preview', 'editor', 'slideshow'];

/** Wraps each full-window screen of the owner's stack. */
export function OwnerScreenLayout({
  route,
  children,
}: {
  route: {key: string; name: string};
  children: ReactNode;
}): ReactNode {
  const isFocused = useIsFocused();
  const isMediaScreen = MEDIA_ROUTE_NAMES.includes(route.name);

  return (
    <View aria-hidden={!isFocused} collapsable={false} style={styles.screen}>
      <OverlayHost toast={isFocused && <Toast isOverMedia={isMediaScreen} />}>
        {children}
      </OverlayHost>
      <ReturnTapGuard routeKey={route.key} />
    </View>
  );
}

const styles = StyleSheet.create({screen: {flex: 1}});

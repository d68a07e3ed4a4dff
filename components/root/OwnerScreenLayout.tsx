import {useIsFocused} from 'expo-router';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {OverlayHost} from '@/components/common/OverlayHost';
import {Toast} from '@/components/common/Toast';

const MEDIA_ROUTE_NAMES = ['preview', 'editor', 'slideshow'];

/** Wraps each full-window screen of the owner's stack. */
export function OwnerScreenLayout({
  routeName,
  children,
}: {
  routeName: string;
  children: ReactNode;
}): ReactNode {
  const isFocused = useIsFocused();
  const isMediaScreen = MEDIA_ROUTE_NAMES.includes(routeName);

  return (
    <View aria-hidden={!isFocused} collapsable={false} style={styles.screen}>
      <OverlayHost toast={isFocused && <Toast isOverMedia={isMediaScreen} />}>
        {children}
      </OverlayHost>
    </View>
  );
}

const styles = StyleSheet.create({screen: {flex: 1}});

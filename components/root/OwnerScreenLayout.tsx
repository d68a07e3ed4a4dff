import {useIsFocused} from 'expo-router';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {OverlayHost} from '@/components/common/OverlayHost';
import {Toast} from '@/components/common/Toast';

/** Wraps each full-window screen of the owner's stack. */
export function OwnerScreenLayout({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const isFocused = useIsFocused();

  return (
    <View aria-hidden={!isFocused} collapsable={false} style={styles.screen}>
      <OverlayHost toast={isFocused && <Toast />}>{children}</OverlayHost>
    </View>
  );
}

const styles = StyleSheet.create({screen: {flex: 1}});

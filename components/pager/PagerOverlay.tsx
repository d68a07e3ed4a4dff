import {Portal, PortalHost, PortalProvider} from '@gorhom/portal';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  type EdgeInsets,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {FadingControls} from '@/components/pager/FadingControls';
import {MAX_FORM_WIDTH, SCREEN_MARGIN, SPACING} from '@/constants/theme';

type PagerOverlayProps = {
  slot: 'badge' | 'status' | 'controls';
  children: ReactNode;
};

/** Draws a page's controls above the pager, outside its zoom and gestures. */
export function PagerOverlay({slot, children}: PagerOverlayProps): ReactNode {
  return <Portal hostName={slot}>{children}</Portal>;
}

type PagerOverlayHostProps = {
  hasControls: boolean;
  insets: EdgeInsets | undefined;
  children: ReactNode;
};

export function PagerOverlayHost({
  hasControls,
  insets,
  children,
}: PagerOverlayHostProps): ReactNode {
  const safeAreaInsets = useSafeAreaInsets();

  return (
    <PortalProvider shouldAddRootHost={false}>
      <View style={StyleSheet.absoluteFill}>
        {children}
        <View style={[styles.overlay, insets ?? safeAreaInsets]}>
          <FadingControls isVisible={hasControls} style={styles.badge}>
            <PortalHost name="badge" />
          </FadingControls>
          <PortalHost name="status" />
          <FadingControls isVisible={hasControls} style={styles.controls}>
            <PortalHost name="controls" />
          </FadingControls>
        </View>
      </View>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    alignItems: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  badge: {alignSelf: 'flex-start', marginTop: SPACING.xs, marginBottom: 'auto'},
  controls: {width: '100%', maxWidth: MAX_FORM_WIDTH},
});

import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '@/components/common/IconButton';
import {FloatingControl} from '@/components/map/FloatingControl';
import {SCREEN_MARGIN, SPACING} from '@/constants/theme';
import {getMinZoom, MAX_ZOOM, type Viewport} from '@/domain/map/viewport';

type ZoomButtonsProps = {
  viewport: Viewport;
  onChangeZoom: (zoomDelta: number) => void;
};

/** Lies in its parent's bottom right corner. */
export function ZoomButtons({
  viewport: {camera, size},
  onChangeZoom,
}: ZoomButtonsProps): ReactNode {
  return (
    <View style={styles.corner}>
      <FloatingControl>
        <IconButton
          label="Zoom in"
          icon={Plus}
          variant="card"
          isDisabled={camera.zoom >= MAX_ZOOM}
          onPress={() => onChangeZoom(1)}
        />
        <IconButton
          label="Zoom out"
          icon={Minus}
          variant="card"
          isDisabled={camera.zoom <= getMinZoom(size)}
          onPress={() => onChangeZoom(-1)}
        />
      </FloatingControl>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {position: 'absolute', right: SCREEN_MARGIN, bottom: SPACING.md},
});

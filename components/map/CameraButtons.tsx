import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '@/components/common/IconButton';
import {FloatingControl} from '@/components/map/FloatingControl';
import {SCREEN_MARGIN, SPACING} from '@/constants/theme';
import {getMinZoom, MAX_ZOOM, type Viewport} from '@/domain/map/viewport';

type CameraButtonsProps = {
  viewport: Viewport;
  onFit: () => void;
  onChangeZoom: (zoomDelta: number) => void;
};

/** A row in its parent's bottom right corner. A column would cover fitted pins. */
export function CameraButtons({
  viewport: {camera, size},
  onFit,
  onChangeZoom,
}: CameraButtonsProps): ReactNode {
  return (
    <View style={styles.corner}>
      <FloatingControl>
        <IconButton
          label="Fit map to photos"
          icon={Scan}
          variant="card"
          onPress={onFit}
        />
      </FloatingControl>
      <FloatingControl>
        <View style={styles.zoomButtons}>
          <IconButton
            label="Zoom out"
            icon={Minus}
            variant="card"
            isDisabled={camera.zoom <= getMinZoom(size)}
            onPress={() => onChangeZoom(-1)}
          />
          <IconButton
            label="Zoom in"
            icon={Plus}
            variant="card"
            isDisabled={camera.zoom >= MAX_ZOOM}
            onPress={() => onChangeZoom(1)}
          />
        </View>
      </FloatingControl>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SPACING.md,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
  zoomButtons: {flexDirection: 'row'},
});

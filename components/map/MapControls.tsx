import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '@/components/common/IconButton';
import {RADIUS, SCREEN_MARGIN, SHADOW, SPACING} from '@/constants/theme';
import {getMinZoom, MAX_ZOOM, type Viewport} from '@/domain/map/viewport';
import {useTheme} from '@/hooks/useTheme';

type MapControlsProps = {
  viewport: Viewport;
  onChangeZoom: (zoomDelta: number) => void;
  onFit: () => void;
};

/** Zooms without a gesture. It lies in its parent's bottom right corner. */
export function MapControls({
  viewport: {camera, size},
  onChangeZoom,
  onFit,
}: MapControlsProps): ReactNode {
  const {colors} = useTheme();
  const groupStyle = [styles.group, {backgroundColor: colors.cardBackground}];

  return (
    <View style={styles.controls}>
      <View style={groupStyle}>
        <IconButton
          label="Fit map to photos"
          icon={Scan}
          variant="card"
          onPress={onFit}
        />
      </View>
      <View style={groupStyle}>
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
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SPACING.md,
    gap: SPACING.sm,
  },
  group: {borderRadius: RADIUS.round, boxShadow: SHADOW.control},
});

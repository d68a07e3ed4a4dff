import Camera from 'lucide-react-native/icons/camera';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {Icon} from '@/components/common/Icon';
import {SPACING} from '@/constants/theme';
import type {AssetDetail} from '@/domain/exif/assetDetail';
import {useHasLargeText} from '@/hooks/useHasLargeText';

export function CameraRow({detail}: {detail: AssetDetail}): ReactNode {
  const {cameraName, lensName} = detail;
  const hasLargeText = useHasLargeText();

  return (
    <View accessible style={styles.row}>
      {!hasLargeText && (
        <Icon icon={Camera} color="accent" strokeWidth={1.75} />
      )}
      <View style={styles.names}>
        {cameraName !== null && (
          <AppText variant="bodyStrong">{cameraName}</AppText>
        )}
        {lensName !== null && (
          <AppText variant="caption" color="textSecondary">
            {lensName}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  names: {flex: 1},
});

import type {ReactNode} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import {Skeleton} from '@/components/common/Skeleton';
import {fitSize} from '@/domain/geometry';
import {useTheme} from '@/hooks/useTheme';

const TYPICAL_PHOTO_SIZE = {width: 4, height: 3};
/** Keeps the skeleton clear of the Back button in a wide window. */
const MAX_HEIGHT_FRACTION = 0.7;

export function PreviewSkeleton(): ReactNode {
  const {colors} = useTheme();
  const {width, height} = useWindowDimensions();
  const photoSize = fitSize(TYPICAL_PHOTO_SIZE, {
    width,
    height: height * MAX_HEIGHT_FRACTION,
  });

  return (
    <View style={styles.container}>
      <Skeleton style={photoSize} />
      <ActivityIndicator
        accessible
        aria-label="Loading"
        color={colors.textOnMedia}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});

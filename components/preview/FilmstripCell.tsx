import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import {AssetImage} from '@/components/common/AssetImage';
import {RADIUS} from '@/constants/theme';
import type {Asset} from '@/domain/asset';
import {
  CELL_STRIDE,
  CURRENT_CELL_LENGTH,
  getCellLayout,
} from '@/domain/preview/filmstrip';
import {useTheme} from '@/hooks/useTheme';

type FilmstripCellProps = {
  asset: Asset;
  assetIndex: number;
  stripOffset: SharedValue<number>;
};

/** The image keeps one size, so that it never reloads; only its clip changes. */
export function FilmstripCell({
  asset,
  assetIndex,
  stripOffset,
}: FilmstripCellProps): ReactNode {
  const {colors} = useTheme();
  const layoutStyle = useAnimatedStyle(() =>
    getCellLayout(assetIndex, stripOffset.get()),
  );

  return (
    <View style={styles.cell}>
      <Animated.View
        testID={`filmstrip-${asset.id}`}
        style={[
          styles.clip,
          {
            backgroundColor: colors.mediaControl,
            borderColor: colors.textOnMedia,
          },
          layoutStyle,
        ]}
      >
        <AssetImage asset={asset} priority="low" style={styles.image} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    width: CELL_STRIDE,
    height: CURRENT_CELL_LENGTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  clip: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.thumbnail,
    overflow: 'hidden',
  },
  image: {width: CURRENT_CELL_LENGTH, height: CURRENT_CELL_LENGTH},
});

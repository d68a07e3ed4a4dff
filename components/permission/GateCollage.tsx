import {chunk} from 'es-toolkit/array';
import {Image} from 'expo-image';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {RADIUS, SPACING} from '@/constants/theme';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {useTheme} from '@/hooks/useTheme';

const COLUMN_COUNT = 4;
const TILE_ASPECT_RATIO = 11 / 13;

/** CC0 and Unlicense photographs. */
const PHOTO_ROWS: number[][] = chunk(
  [
    require('@/assets/collage/tea-plantation.jpg'),
    require('@/assets/collage/underwater-cave.jpg'),
    require('@/assets/collage/giraffes-savanna.jpg'),
    require('@/assets/collage/neuschwanstein-castle.jpg'),
    require('@/assets/collage/red-hibiscus.jpg'),
    require('@/assets/collage/desert-dune-hike.jpg'),
    require('@/assets/collage/kingfisher.jpg'),
    require('@/assets/collage/machu-picchu.jpg'),
    require('@/assets/collage/coral-reef.jpg'),
    require('@/assets/collage/red-panda.jpg'),
    require('@/assets/collage/singapore-skyline-dusk.jpg'),
    require('@/assets/collage/dandelions-sunset.jpg'),
  ],
  COLUMN_COUNT,
);

const FADE_IMAGES = {
  light: require('@/assets/images/fade-light.png'),
  dark: require('@/assets/images/fade-dark.png'),
};

export function GateCollage({
  hasBottomFade,
}: {
  hasBottomFade: boolean;
}): ReactNode {
  const {colorScheme} = useTheme();
  const insets = useSafeAreaInsets();
  const {size, onLayout} = useLayoutSize();
  // The rotated grid has to cover the corners of its container.
  const tileWidth = size ? Math.max(size.width / 3.3, size.height / 3.2) : 0;
  const fadeProps = {
    source: FADE_IMAGES[colorScheme],
    contentFit: 'fill',
  } as const;

  return (
    <View aria-hidden onLayout={onLayout} style={styles.container}>
      <View style={styles.grid}>
        {PHOTO_ROWS.map((photos, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {photos.map((photo, columnIndex) => (
              <Image
                key={columnIndex}
                source={photo}
                style={[
                  styles.tile,
                  {
                    width: tileWidth,
                    top: (columnIndex % 2 === 0 ? -0.12 : 0.12) * tileWidth,
                  },
                ]}
              />
            ))}
          </View>
        ))}
      </View>
      <Image
        {...fadeProps}
        style={[styles.fade, styles.topFade, {height: insets.top * 2}]}
      />
      {hasBottomFade && (
        <Image {...fadeProps} style={[styles.fade, styles.bottomFade]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    minHeight: 140,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  grid: {position: 'absolute', gap: SPACING.sm, transform: [{rotate: '-8deg'}]},
  row: {flexDirection: 'row', gap: SPACING.sm},
  tile: {aspectRatio: TILE_ASPECT_RATIO, borderRadius: RADIUS.card},
  fade: {position: 'absolute', left: 0, right: 0},
  topFade: {top: 0, transform: [{scaleY: -1}]},
  bottomFade: {bottom: -1, height: '35%'},
});

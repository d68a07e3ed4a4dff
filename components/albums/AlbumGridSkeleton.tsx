import {range} from 'es-toolkit/math';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Skeleton} from '@/components/common/Skeleton';
import {RADIUS, SCREEN_MARGIN, SPACING} from '@/constants/theme';
import {ALBUM_GAP} from '@/domain/albumGridLayout';
import {useAlbumGridLayout} from '@/hooks/albums/useAlbumGridLayout';

export function AlbumGridSkeleton(): ReactNode {
  const {columnCount, coverSize} = useAlbumGridLayout();

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading albums"
      style={styles.grid}
    >
      {range(columnCount * 3).map(index => (
        <View key={index} style={[styles.card, {width: coverSize.width}]}>
          <Skeleton style={[styles.cover, coverSize]} />
          <Skeleton style={[styles.line, {width: '55%'}]} />
          <Skeleton style={[styles.line, {width: '35%'}]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: ALBUM_GAP,
    rowGap: SPACING.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
    overflow: 'hidden',
  },
  card: {gap: SPACING.sm, paddingBottom: SPACING.xs},
  cover: {borderRadius: RADIUS.card},
  line: {height: 12, borderRadius: RADIUS.round},
});

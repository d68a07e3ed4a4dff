import {range} from 'es-toolkit/math';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {RADIUS, SPACING} from '@/constants/theme';
import {useTheme} from '@/hooks/useTheme';
import {useWindowLayout} from '@/hooks/useWindowLayout';

type ThumbnailStripProps<Source> = {
  sources: readonly Source[];
  /** Returns an image that fills its parent. */
  renderImage: (source: Source) => ReactNode;
};

const COLUMN_COUNT = 4;
const WIDE_COLUMN_COUNT = 6;

/** One row of square thumbnails for the first few of `sources`. */
export function ThumbnailStrip<Source>({
  sources,
  renderImage,
}: ThumbnailStripProps<Source>): ReactNode {
  const {colors} = useTheme();
  const {isWide} = useWindowLayout();

  return (
    <View aria-hidden style={styles.row}>
      {range(isWide ? WIDE_COLUMN_COUNT : COLUMN_COUNT).map(index => {
        const hasSource = index < sources.length;
        return (
          <View
            key={index}
            style={[
              styles.cell,
              hasSource && {backgroundColor: colors.sheetBackground},
            ]}
          >
            {hasSource && renderImage(sources[index])}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingBottom: 14,
  },
  cell: {
    flex: 1,
    aspectRatio: 1,
    borderRadius: RADIUS.cell,
    overflow: 'hidden',
  },
});

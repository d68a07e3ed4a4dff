import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {INDEX_LABEL_HEIGHT} from '@/components/library/IndexLabels';
import {RADIUS} from '@/constants/theme';
import {
  getColumnHeight,
  getLabelOffset,
  type IndexColumn,
} from '@/domain/grid/indexColumns';
import {useTheme} from '@/hooks/useTheme';

type YearTracksProps = {column: IndexColumn; sectionIndex: number};

const TRACK_WIDTH = 3;
/** From the center of a label to the track beside it. */
const TRACK_INSET = INDEX_LABEL_HEIGHT / 2 + 2;

/** The line below each year. The active one fills as its days scroll past. */
export function YearTracks({column, sectionIndex}: YearTracksProps): ReactNode {
  const {colors} = useTheme();
  const {entries, activeEntryIndex} = column;

  return entries.map(({startIndex, endIndex}, entryIndex) => {
    const top = getLabelOffset(column, entryIndex) + TRACK_INSET;
    const nextLabelOffset = Math.min(
      getLabelOffset(column, entryIndex + 1),
      getColumnHeight(column),
    );
    const height = nextLabelOffset - TRACK_INSET - top;
    if (height < TRACK_WIDTH) {
      return null;
    }
    const progress = (sectionIndex - startIndex) / (endIndex - startIndex);
    return (
      <View
        key={entryIndex}
        style={[
          styles.track,
          {top, height, backgroundColor: colors.controlBackground},
        ]}
      >
        {entryIndex === activeEntryIndex && (
          <View
            style={{height: progress * height, backgroundColor: colors.accent}}
          />
        )}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    alignSelf: 'center',
    width: TRACK_WIDTH,
    borderRadius: RADIUS.round,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});

import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {RADIUS} from '@/constants/theme';
import {getLabelOffset, type IndexColumn} from '@/domain/grid/indexColumns';
import {useGridMetrics} from '@/hooks/library/useGridMetrics';
import {useTheme} from '@/hooks/useTheme';

type YearTracksProps = {column: IndexColumn; sectionIndex: number};

const TRACK_WIDTH = 3;
const LABEL_GAP = 2;

/** The line below each year. The active one fills as its days scroll past. */
export function YearTracks({column, sectionIndex}: YearTracksProps): ReactNode {
  const {colors} = useTheme();
  const {indexLabelHeight} = useGridMetrics();
  const trackInset = indexLabelHeight / 2 + LABEL_GAP;
  const {entries, activeEntryIndex} = column;

  return entries.map(({startIndex, endIndex}, entryIndex) => {
    const top = getLabelOffset(column, entryIndex) + trackInset;
    const nextLabelOffset = Math.min(
      getLabelOffset(column, entryIndex + 1),
      column.frame.height,
    );
    const height = nextLabelOffset - trackInset - top;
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

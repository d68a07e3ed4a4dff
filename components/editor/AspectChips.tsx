import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Chip} from '@/components/common/Chip';
import type {EditControlProps} from '@/components/editor/editControlProps';
import {SPACING} from '@/constants/theme';
import {
  ASPECT_PRESETS,
  type AspectPreset,
  isPortraitCrop,
} from '@/domain/editor/imageEdit';

const LANDSCAPE_LABELS: Record<AspectPreset, string> = {
  free: 'Free',
  original: 'Original',
  square: 'Square',
  '4:3': '4:3',
  '16:9': '16:9',
};
const PORTRAIT_LABELS = {...LANDSCAPE_LABELS, '4:3': '3:4', '16:9': '9:16'};

export function AspectChips({
  edit,
  isDisabled,
  onAction,
}: EditControlProps): ReactNode {
  const labels = isPortraitCrop(edit) ? PORTRAIT_LABELS : LANDSCAPE_LABELS;

  return (
    <View style={styles.row}>
      {ASPECT_PRESETS.map(aspectPreset => (
        <Chip
          key={aspectPreset}
          label={labels[aspectPreset]}
          variant="overlay"
          isDisabled={isDisabled}
          isSelected={aspectPreset === edit.aspectPreset}
          onPress={() => onAction({type: 'selectAspect', aspectPreset})}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
});

import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Chip} from '@/components/common/Chip';
import {SegmentedControl} from '@/components/common/SegmentedControl';
import {SPACING} from '@/constants/theme';
import {WIDGET_SIZES, type WidgetSize} from '@/domain/widget/widgetLayout';
import {useHasLargeText} from '@/hooks/useHasLargeText';

const SIZE_LABELS: Record<WidgetSize, string> = {
  small: 'Small',
  medium: 'Medium',
  large: 'Large',
};

type WidgetSizePickerProps = {
  size: WidgetSize;
  onChange: (size: WidgetSize) => void;
};

/** Chips replace the segments at large text, where "Medium" would not fit. */
export function WidgetSizePicker({
  size,
  onChange,
}: WidgetSizePickerProps): ReactNode {
  const hasLargeText = useHasLargeText();

  if (!hasLargeText) {
    return (
      <SegmentedControl
        label="Widget size"
        values={WIDGET_SIZES}
        valueLabels={SIZE_LABELS}
        selectedValue={size}
        onChange={onChange}
      />
    );
  }

  return (
    <View style={styles.chips}>
      {WIDGET_SIZES.map(value => (
        <Chip
          key={value}
          label={SIZE_LABELS[value]}
          isSelected={value === size}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xs,
  },
});

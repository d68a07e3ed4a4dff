import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {IconButton} from '@/components/common/IconButton';
import {ListRow, type ListRowProps} from '@/components/common/ListRow';
import {SPACING} from '@/constants/theme';
import {useServices} from '@/hooks/useServices';

type StepperRowProps = Pick<ListRowProps, 'label' | 'description' | 'icon'> & {
  valueLabel: string;
  onStep: (direction: -1 | 1) => void;
  isAtMinimum?: boolean;
  isAtMaximum?: boolean;
};

export function StepperRow({
  valueLabel,
  onStep,
  isAtMinimum,
  isAtMaximum,
  ...rowProps
}: StepperRowProps): ReactNode {
  const {haptics} = useServices();
  const settingName = rowProps.label.toLowerCase();

  function stepValue(direction: -1 | 1): void {
    haptics.playHaptic('selection');
    onStep(direction);
  }

  return (
    <ListRow
      {...rowProps}
      trailing={
        <View aria-live="polite" style={styles.stepper}>
          <IconButton
            label={`Decrease ${settingName}`}
            icon={Minus}
            diameter={32}
            isDisabled={isAtMinimum}
            onPress={() => stepValue(-1)}
          />
          <AppText
            variant="bodyStrong"
            maxFontSizeMultiplier={1.4}
            isCentered
            style={styles.value}
          >
            {valueLabel}
          </AppText>
          <IconButton
            label={`Increase ${settingName}`}
            icon={Plus}
            diameter={32}
            isDisabled={isAtMaximum}
            onPress={() => stepValue(1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center', margin: -SPACING.xs},
  value: {minWidth: 48, fontVariant: ['tabular-nums']},
});

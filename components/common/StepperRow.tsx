import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {IconButton} from '@/components/common/IconButton';
import {ListRow, type ListRowProps} from '@/components/common/ListRow';
import {SPACING} from '@/constants/theme';
import {useHasLargeText} from '@/hooks/useHasLargeText';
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
  const hasLargeText = useHasLargeText();
  const settingName = rowProps.label.toLowerCase();

  function stepValue(direction: -1 | 1): void {
    haptics.playHaptic('selection');
    onStep(direction);
  }

  const stepper = (
    <View
      aria-live="polite"
      style={[
        styles.stepper,
        hasLargeText ? styles.stackedStepper : styles.inlineStepper,
      ]}
    >
      <IconButton
        label={`Decrease ${settingName}`}
        icon={Minus}
        diameter={32}
        isDisabled={isAtMinimum}
        onPress={() => stepValue(-1)}
      />
      <AppText variant="bodyStrong" isCentered style={styles.value}>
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
  );

  if (hasLargeText) {
    return (
      <>
        <ListRow {...rowProps} />
        {stepper}
      </>
    );
  }
  return <ListRow {...rowProps} trailing={stepper} />;
}

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center'},
  inlineStepper: {margin: -SPACING.xs},
  stackedStepper: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  value: {minWidth: 48, fontVariant: ['tabular-nums']},
});

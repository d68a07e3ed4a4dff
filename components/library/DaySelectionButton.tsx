import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {AppPressable} from '@/components/common/AppPressable';
import {AppText} from '@/components/common/AppText';
import {Icon} from '@/components/common/Icon';
import {MIN_TOUCH_TARGET, SPACING} from '@/constants/theme';
import type {DayKey} from '@/domain/dayKey';
import {useIsGridCompact} from '@/hooks/library/useIsGridCompact';
import {useLocale} from '@/hooks/useLocale';
import {formatDay} from '@/utils/dateFormat';

type DaySelectionButtonProps = {
  dayKey: DayKey;
  isDaySelected: boolean;
  onPress: () => void;
};

export function DaySelectionButton({
  dayKey,
  isDaySelected,
  onPress,
}: DaySelectionButtonProps): ReactNode {
  const locale = useLocale();
  const isCompact = useIsGridCompact();
  const actionLabel = isDaySelected ? 'Deselect' : 'Select';
  const icon = isDaySelected ? CircleCheck : Circle;

  return (
    <AppPressable
      aria-label={`${actionLabel} ${formatDay(dayKey, 'long', locale)}`}
      onPress={onPress}
      style={styles.button}
    >
      {isCompact ? (
        <Icon icon={icon} size={30} color="accent" />
      ) : (
        <AppText variant="captionStrong" color="accent" style={styles.label}>
          {actionLabel}
        </AppText>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_TARGET,
  },
  label: {paddingHorizontal: SPACING.lg},
});

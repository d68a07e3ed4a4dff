import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {AppPressable} from '@/components/common/AppPressable';
import {Icon} from '@/components/common/Icon';
import {MIN_TOUCH_TARGET} from '@/constants/theme';

/** The width that the button takes in a row; its touch target is wider. */
export const CHEVRON_LAYOUT_WIDTH = 24;

type ChevronButtonProps = {
  label: string;
  direction: 'left' | 'right';
  onPress: () => void;
  isDisabled?: boolean;
};

/** The accent chevron beside a screen title. */
export function ChevronButton({
  label,
  direction,
  onPress,
  isDisabled,
}: ChevronButtonProps): ReactNode {
  return (
    <AppPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon
        icon={direction === 'left' ? ChevronLeft : ChevronRight}
        size={26}
        color="accent"
        strokeWidth={2.25}
      />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    marginHorizontal: (CHEVRON_LAYOUT_WIDTH - MIN_TOUCH_TARGET) / 2,
    alignItems: 'center',
    justifyContent: 'center',
    zIndex: 1,
  },
});

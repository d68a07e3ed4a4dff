import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppPressable} from '@/components/common/AppPressable';
import {BUTTON_COLORS, type ButtonVariant} from '@/components/common/Button';
import {Icon} from '@/components/common/Icon';
import {type ColorName, MIN_TOUCH_TARGET, RADIUS} from '@/constants/theme';
import {useTheme} from '@/hooks/useTheme';

type IconButtonProps = {
  /** The accessibility label: the action that the button performs. */
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  variant?: ButtonVariant;
  iconColor?: ColorName;
  diameter?: number;
  isIconFilled?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'tinted',
  iconColor,
  diameter = 36,
  isIconFilled,
  isDisabled,
}: IconButtonProps): ReactNode {
  const {colors} = useTheme();
  const colorNames = BUTTON_COLORS[variant];

  return (
    <AppPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.surface,
          {
            width: diameter,
            height: diameter,
            backgroundColor: colors[colorNames.background],
          },
        ]}
      >
        <Icon
          icon={icon}
          size={diameter / 2}
          color={iconColor ?? colorNames.label}
          strokeWidth={2.25}
          isFilled={isIconFilled}
        />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});

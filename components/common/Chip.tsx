import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppPressable} from '@/components/common/AppPressable';
import {AppText} from '@/components/common/AppText';
import {BUTTON_COLORS, type ButtonVariant} from '@/components/common/Button';
import {Icon} from '@/components/common/Icon';
import {MIN_TOUCH_TARGET, RADIUS, SPACING} from '@/constants/theme';
import {useTheme} from '@/hooks/useTheme';

type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
  /** The variant while it is not selected. */
  variant?: ButtonVariant;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  isSelected,
  onPress,
  isDisabled,
  variant = 'card',
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const {colors} = useTheme();
  const colorNames = BUTTON_COLORS[isSelected ? 'primary' : variant];

  return (
    <AppPressable
      aria-label={accessibilityLabel ?? label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.surface,
          {backgroundColor: colors[colorNames.background]},
        ]}
      >
        <AppText variant="captionStrong" color={colorNames.label}>
          {label}
        </AppText>
        {trailingIcon && (
          <Icon icon={trailingIcon} size={14} color={colorNames.label} />
        )}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
  },
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 32,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.round,
  },
});

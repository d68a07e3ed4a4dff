import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import {AppPressable} from '@/components/common/AppPressable';
import {AppText} from '@/components/common/AppText';
import {Icon} from '@/components/common/Icon';
import {
  type ColorName,
  MIN_TOUCH_TARGET,
  RADIUS,
  SPACING,
} from '@/constants/theme';
import {useHasLargeText} from '@/hooks/useHasLargeText';
import {useTheme} from '@/hooks/useTheme';

/** `tinted` lies on the page, `card` on a sheet, `overlay` on a photo. */
export const BUTTON_COLORS = {
  primary: {background: 'buttonBackground', label: 'buttonLabel'},
  tinted: {background: 'sheetBackground', label: 'textPrimary'},
  card: {background: 'cardBackground', label: 'textPrimary'},
  overlay: {background: 'mediaControl', label: 'textOnMedia'},
  destructive: {background: 'destructive', label: 'buttonLabel'},
} satisfies Record<string, {background: ColorName; label: ColorName}>;

export type ButtonVariant = keyof typeof BUTTON_COLORS;

const HEIGHTS = {small: 36, medium: MIN_TOUCH_TARGET, large: 52};

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof HEIGHTS;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  isDisabled?: boolean;
  isPending?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isIconFilled,
  isDisabled = false,
  isPending = false,
  style,
}: ButtonProps): ReactNode {
  const {colors} = useTheme();
  const hasLargeText = useHasLargeText();
  const colorNames = BUTTON_COLORS[variant];

  return (
    <AppPressable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={[styles.touchTarget, style]}
    >
      <View
        style={[
          styles.surface,
          {
            minHeight: HEIGHTS[size],
            backgroundColor: colors[colorNames.background],
          },
        ]}
      >
        {isPending && <ActivityIndicator color={colors[colorNames.label]} />}
        {icon && !isPending && (
          <Icon
            icon={icon}
            size={hasLargeText ? 24 : 16}
            color={colorNames.label}
            isFilled={isIconFilled}
          />
        )}
        <AppText
          variant={size === 'large' ? 'subheading' : 'control'}
          color={colorNames.label}
          isCentered
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {minHeight: MIN_TOUCH_TARGET, justifyContent: 'center'},
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.round,
  },
  label: {flexShrink: 1},
});

import type {LucideIcon} from 'lucide-react-native';
import {createContext, type ReactNode, use} from 'react';
import {StyleSheet} from 'react-native';

import {
  AppPressable,
  type AppPressableProps,
} from '@/components/common/AppPressable';
import {AppText} from '@/components/common/AppText';
import {Icon} from '@/components/common/Icon';
import {type ColorName, MIN_TOUCH_TARGET, SPACING} from '@/constants/theme';
import {useWindowLayout} from '@/hooks/useWindowLayout';

/** True where the buttons share a row with a title and have no room for labels. */
export const IconOnlyToolbarContext = createContext(false);

type ToolbarButtonProps = Pick<
  AppPressableProps,
  'role' | 'aria-selected' | 'aria-checked'
> & {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  color?: ColorName;
  isIconFilled?: boolean;
  isDisabled?: boolean;
};

export function ToolbarButton({
  label,
  icon,
  onPress,
  color = 'textPrimary',
  isIconFilled,
  isDisabled,
  ...accessibilityProps
}: ToolbarButtonProps): ReactNode {
  const {isWide} = useWindowLayout();
  const isIconOnly = use(IconOnlyToolbarContext);

  return (
    <AppPressable
      aria-label={label}
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={
        isIconOnly
          ? styles.iconOnlyButton
          : [styles.button, isWide && styles.wideButton]
      }
    >
      <Icon
        icon={icon}
        size={isWide ? 20 : 24}
        color={color}
        strokeWidth={accessibilityProps['aria-selected'] ? 2.25 : 1.75}
        isFilled={isIconFilled}
      />
      {!isIconOnly && (
        <AppText
          variant={isWide ? 'captionStrong' : 'label'}
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
        >
          {label}
        </AppText>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  iconOnlyButton: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  wideButton: {
    flexDirection: 'row',
    minHeight: MIN_TOUCH_TARGET + SPACING.xs,
    gap: SPACING.sm,
  },
});

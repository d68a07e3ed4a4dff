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

/** The layouts that spread the buttons over two rows. */
export type WrappedToolbarLayout = 'twoColumns' | 'threeColumns';

/** `iconOnly` is for buttons that share a row with a title. */
type ToolbarLayout = 'singleRow' | 'iconOnly' | WrappedToolbarLayout;

export const ToolbarLayoutContext = createContext<ToolbarLayout>('singleRow');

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
  const layout = use(ToolbarLayoutContext);
  const isIconOnly = layout === 'iconOnly';

  return (
    <AppPressable
      aria-label={label}
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={
        isIconOnly
          ? styles.iconOnlyButton
          : [
              styles.button,
              isWide && styles.wideButton,
              layout !== 'singleRow' && styles.wrappedButton,
              layout === 'twoColumns' && styles.halfWidthButton,
            ]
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
        >
          {label}
        </AppText>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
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
  // At most three share a row, each at least as wide as its label.
  wrappedButton: {
    flexBasis: 'auto',
    minWidth: '26%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    gap: 0,
  },
  halfWidthButton: {minWidth: '50%', paddingHorizontal: 0},
  wideButton: {
    flexDirection: 'row',
    flexBasis: 'auto',
    minHeight: MIN_TOUCH_TARGET + SPACING.xs,
    gap: SPACING.sm,
  },
});

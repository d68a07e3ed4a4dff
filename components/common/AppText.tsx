import type {ComponentProps, ReactNode} from 'react';
import {Text} from 'react-native';

import {
  type ColorName,
  MAX_FONT_SCALE,
  type TextVariant,
  TYPOGRAPHY,
} from '@/constants/theme';
import {useTheme} from '@/hooks/useTheme';

type AppTextProps = Omit<
  ComponentProps<typeof Text>,
  'allowFontScaling' | 'maxFontSizeMultiplier'
> & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
};

/** Always follows the system's text size: a layout adapts instead of limiting it. */
export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const {colors} = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        {color: colors[color]},
        isCentered && {textAlign: 'center'},
        style,
      ]}
    />
  );
}

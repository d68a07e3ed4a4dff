import type {ReactNode} from 'react';
import {Text, type TextProps} from 'react-native';

import {type ColorName, type TextVariant, TYPOGRAPHY} from '@/constants/theme';
import {useTheme} from '@/hooks/useTheme';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
};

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
      maxFontSizeMultiplier={2}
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

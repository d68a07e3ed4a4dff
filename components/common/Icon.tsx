import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';

import type {ColorName} from '@/constants/theme';
import {useTheme} from '@/hooks/useTheme';

type IconProps = {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
  isFilled?: boolean;
};

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'textPrimary',
  strokeWidth = 2,
  isFilled = false,
}: IconProps): ReactNode {
  const {colors} = useTheme();

  return (
    <Glyph
      size={size}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      strokeWidth={strokeWidth}
      style={{flexShrink: 0}}
    />
  );
}

import type {ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {useTheme} from '@/hooks/useTheme';

/** Stands in for loading content; its tint differs from an empty cell's grey. */
export function Skeleton({style}: {style: StyleProp<ViewStyle>}): ReactNode {
  const {colors} = useTheme();

  return (
    <View
      style={[{backgroundColor: colors.controlBackground, opacity: 0.6}, style]}
    />
  );
}

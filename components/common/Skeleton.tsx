import type {ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {useTheme} from '@/hooks/useTheme';

/** A loading placeholder. Its tint differs from an empty cell's grey. */
export function Skeleton({style}: {style: StyleProp<ViewStyle>}): ReactNode {
  const {colors} = useTheme();

  return (
    <View
      style={[{backgroundColor: colors.controlBackground, opacity: 0.6}, style]}
    />
  );
}

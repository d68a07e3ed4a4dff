import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTheme} from '@/hooks/useTheme';

/** The page. The bottom inset is left to the tab bar or a scrolling child. */
export function Screen({children}: {children: ReactNode}): ReactNode {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={{
        flex: 1,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        backgroundColor: colors.screenBackground,
      }}
    >
      {children}
    </View>
  );
}

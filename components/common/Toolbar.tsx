import type {ReactNode} from 'react';
import {type Role, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  ToolbarLayoutContext,
  type WrappedToolbarLayout,
} from '@/components/common/ToolbarButton';
import {MAX_FORM_WIDTH} from '@/constants/theme';
import {useFontScale} from '@/hooks/useFontScale';
import {useIsToolbarWrapped} from '@/hooks/useIsToolbarWrapped';
import {useTheme} from '@/hooks/useTheme';

type ToolbarProps = {
  children: ReactNode;
  role?: Role;
  isTransparent?: boolean;
  /** Applies if large text needs two rows. */
  wrappedLayout?: WrappedToolbarLayout;
};

/** A row of `ToolbarButton`s along the bottom edge of the window. */
export function Toolbar({
  children,
  role = 'toolbar',
  isTransparent = false,
  wrappedLayout = 'threeColumns',
}: ToolbarProps): ReactNode {
  const {colors} = useTheme();
  const isWrapped = useIsToolbarWrapped();
  const maxWidth = MAX_FORM_WIDTH * useFontScale();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
        !isTransparent && {
          backgroundColor: colors.screenBackground,
          borderTopColor: colors.separator,
          borderTopWidth: 1,
        },
      ]}
    >
      <View
        role={role}
        style={[styles.row, {maxWidth}, isWrapped && styles.wrappedRow]}
      >
        <ToolbarLayoutContext value={isWrapped ? wrappedLayout : 'singleRow'}>
          {children}
        </ToolbarLayoutContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
  },
  wrappedRow: {flexWrap: 'wrap'},
});

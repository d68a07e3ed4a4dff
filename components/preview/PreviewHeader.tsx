import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from '@/components/common/IconButton';
import {SPACING} from '@/constants/theme';

export const HEADER_BUTTON_DIAMETER = 40;

type PreviewHeaderProps = {onBack: () => void; children?: ReactNode};

export function PreviewHeader({
  onBack,
  children,
}: PreviewHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.row,
        {
          marginTop: insets.top,
          marginLeft: insets.left,
          marginRight: insets.right,
        },
      ]}
    >
      <IconButton
        label="Back"
        icon={ChevronLeft}
        variant="overlay"
        diameter={HEADER_BUTTON_DIAMETER}
        onPress={onBack}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
});

import ImageOff from 'lucide-react-native/icons/image-off';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from '@/components/common/Icon';
import {useTheme} from '@/hooks/useTheme';

/** Fills the frame of an image that failed to decode. */
export function MissingImage(): ReactNode {
  const {colors} = useTheme();

  return (
    <View style={[styles.frame, {backgroundColor: colors.emptyCellBackground}]}>
      <Icon icon={ImageOff} size={44} color="textSecondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

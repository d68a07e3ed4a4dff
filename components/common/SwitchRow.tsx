import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withSpring} from 'react-native-reanimated';

import {ListRow, type ListRowProps} from '@/components/common/ListRow';
import {RADIUS, SHADOW, SPRING_CONFIG} from '@/constants/theme';
import {useServices} from '@/hooks/useServices';
import {useTheme} from '@/hooks/useTheme';

const THUMB_SIZE = 24;
const MAX_THUMB_OFFSET = 20;

type SwitchRowProps = Pick<ListRowProps, 'label' | 'icon' | 'isDisabled'> & {
  /** Says what the current position does. */
  description: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const {haptics} = useServices();
  const {colors} = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withSpring(isOn ? MAX_THUMB_OFFSET : 0, SPRING_CONFIG)},
    ],
  }));

  function toggleSwitch(): void {
    haptics.playHaptic('selection');
    onChange(!isOn);
  }

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={toggleSwitch}
      trailing={
        <View
          style={[
            styles.track,
            {backgroundColor: isOn ? colors.accent : colors.sheetHandle},
          ]}
        >
          <Animated.View
            style={[
              styles.thumb,
              {backgroundColor: colors.textOnMedia},
              thumbStyle,
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    padding: 2,
    paddingRight: MAX_THUMB_OFFSET + 2,
    borderRadius: RADIUS.round,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.round,
    boxShadow: SHADOW.control,
  },
});

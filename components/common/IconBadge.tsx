import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from '@/components/common/Icon';
import {type ColorName, RADIUS} from '@/constants/theme';
import {useTheme} from '@/hooks/useTheme';

type IconBadgeProps = {
  icon: LucideIcon;
  diameter: number;
  color?: ColorName;
  backgroundColor?: ColorName;
};

export function IconBadge({
  icon,
  diameter,
  color = 'accent',
  backgroundColor = 'sheetBackground',
}: IconBadgeProps): ReactNode {
  const {colors} = useTheme();

  return (
    <View
      style={[
        styles.badge,
        {
          width: diameter,
          height: diameter,
          backgroundColor: colors[backgroundColor],
        },
      ]}
    >
      <Icon icon={icon} size={Math.round(diameter * 0.45)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});

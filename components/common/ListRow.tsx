import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  AppPressable,
  type AppPressableProps,
} from '@/components/common/AppPressable';
import {AppText} from '@/components/common/AppText';
import {Icon} from '@/components/common/Icon';
import {SPACING} from '@/constants/theme';
import {useHasLargeText} from '@/hooks/useHasLargeText';

export type ListRowProps = Pick<AppPressableProps, 'role' | 'aria-checked'> & {
  label: string;
  description?: string;
  value?: string;
  icon?: LucideIcon;
  /** Replaces `icon`, for example with a thumbnail. */
  leading?: ReactNode;
  /** Replaces the chevron that a pressable row has. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
};

export function ListRow({
  label,
  description,
  value,
  icon,
  leading,
  trailing,
  onPress,
  isDisabled,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {leading}
      {icon && !hasLargeText && (
        <Icon icon={icon} color="accent" strokeWidth={1.75} />
      )}
      <View style={styles.texts}>
        <AppText>{label}</AppText>
        {value !== undefined && hasLargeText && (
          <AppText color="textSecondary">{value}</AppText>
        )}
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && !hasLargeText && (
        <AppText color="textSecondary" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }

  return (
    <AppPressable
      aria-label={value === undefined ? label : `${label}, ${value}`}
      accessibilityHint={description}
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {trailing === undefined && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </View>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 46,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  texts: {flex: 1},
  value: {maxWidth: '55%', textAlign: 'right'},
  chevron: {marginHorizontal: -SPACING.xs},
});

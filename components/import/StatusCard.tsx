import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {IconBadge} from '@/components/common/IconBadge';
import {RADIUS, SPACING} from '@/constants/theme';
import {useHasLargeText} from '@/hooks/useHasLargeText';
import {useTheme} from '@/hooks/useTheme';
import {useWindowLayout} from '@/hooks/useWindowLayout';

export type StatusCardProps = {
  icon: LucideIcon;
  title: string;
  message: string;
  isError?: boolean;
  children?: ReactNode;
};

/** The tinted card at the top of each Read In state. */
export function StatusCard({
  icon,
  title,
  message,
  isError = false,
  children,
}: StatusCardProps): ReactNode {
  const {colors} = useTheme();
  const {isShort} = useWindowLayout();
  const hasLargeText = useHasLargeText();

  return (
    <View style={[styles.card, {backgroundColor: colors.sheetBackground}]}>
      <View style={[styles.header, isShort && styles.shortHeader]}>
        {!hasLargeText && (
          <IconBadge
            icon={icon}
            diameter={isShort ? 40 : 52}
            color="buttonLabel"
            backgroundColor={isError ? 'destructive' : 'accent'}
          />
        )}
        <View style={styles.texts}>
          <AppText role="heading" variant="heading" isCentered={!isShort}>
            {title}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            isCentered={!isShort}
          >
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: 14, padding: 14, borderRadius: RADIUS.sheet},
  header: {alignItems: 'center', gap: 10, paddingTop: SPACING.sm},
  shortHeader: {flexDirection: 'row', paddingTop: 0},
  texts: {flexShrink: 1, maxWidth: '100%', gap: 2},
});

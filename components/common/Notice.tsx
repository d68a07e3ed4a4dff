import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {IconBadge} from '@/components/common/IconBadge';
import {RADIUS, SPACING} from '@/constants/theme';
import {useHasLargeText} from '@/hooks/useHasLargeText';
import {useTheme} from '@/hooks/useTheme';

type NoticeProps = {icon: LucideIcon; title: string; message: string};

export function Notice({icon, title, message}: NoticeProps): ReactNode {
  const {colors} = useTheme();
  const hasLargeText = useHasLargeText();

  return (
    <View style={[styles.notice, {backgroundColor: colors.sheetBackground}]}>
      {!hasLargeText && (
        <IconBadge icon={icon} diameter={44} backgroundColor="cardBackground" />
      )}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADIUS.card,
  },
  texts: {flex: 1},
});

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {Icon} from '@/components/common/Icon';
import {RADIUS, SPACING} from '@/constants/theme';
import {useTheme} from '@/hooks/useTheme';

type NoticeProps = {title: string; message: string};

/** Says what prevents an import, above the content that it concerns. */
export function Notice({title, message}: NoticeProps): ReactNode {
  const {colors} = useTheme();

  return (
    <View
      accessible
      role="alert"
      style={[styles.card, {backgroundColor: colors.cardBackground}]}
    >
      <Icon icon={CircleAlert} color="destructive" />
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
  card: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADIUS.card,
  },
  texts: {flex: 1, gap: 2},
});

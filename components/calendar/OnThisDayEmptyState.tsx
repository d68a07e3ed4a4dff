import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {IconBadge} from '@/components/common/IconBadge';
import {RADIUS, SCREEN_MARGIN, SPACING} from '@/constants/theme';
import {useTheme} from '@/hooks/useTheme';

type OnThisDayEmptyStateProps = {direction: 'row' | 'column'};

export function OnThisDayEmptyState({
  direction,
}: OnThisDayEmptyStateProps): ReactNode {
  const {colors} = useTheme();
  const isCentered = direction === 'column';

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.card, {backgroundColor: colors.cardBackground}]}
      contentContainerStyle={[styles.content, {flexDirection: direction}]}
    >
      <IconBadge icon={CalendarHeart} diameter={isCentered ? 64 : 48} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" isCentered={isCentered}>
          No memories yet
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          isCentered={isCentered}
        >
          Take a photo today and it will be here next year.
        </AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: {margin: SCREEN_MARGIN, marginTop: 0, borderRadius: RADIUS.card},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  texts: {flexShrink: 1, maxWidth: 220},
});

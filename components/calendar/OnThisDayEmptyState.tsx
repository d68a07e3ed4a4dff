import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {IconBadge} from '@/components/common/IconBadge';
import {RADIUS, SCREEN_MARGIN, SPACING} from '@/constants/theme';
import {useFontScale} from '@/hooks/useFontScale';
import {useTheme} from '@/hooks/useTheme';

const MAX_TEXT_WIDTH = 220;

type OnThisDayEmptyStateProps = {
  direction: 'row' | 'column';
  /** Scrolls with the card. */
  header?: ReactNode;
};

export function OnThisDayEmptyState({
  direction,
  header,
}: OnThisDayEmptyStateProps): ReactNode {
  const {colors} = useTheme();
  const fontScale = useFontScale();
  const isCentered = direction === 'column';

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      {header}
      <View
        style={[
          styles.card,
          {flexDirection: direction, backgroundColor: colors.cardBackground},
        ]}
      >
        <IconBadge icon={CalendarHeart} diameter={isCentered ? 64 : 48} />
        <View style={[styles.texts, {maxWidth: MAX_TEXT_WIDTH * fontScale}]}>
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
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    margin: SCREEN_MARGIN,
    marginTop: 0,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
  },
  texts: {flexShrink: 1},
});

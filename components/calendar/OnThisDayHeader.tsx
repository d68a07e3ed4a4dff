import Play from 'lucide-react-native/icons/play';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {IconButton} from '@/components/common/IconButton';
import {MIN_TOUCH_TARGET, SCREEN_MARGIN, SPACING} from '@/constants/theme';
import {
  ON_THIS_DAY_TITLE,
  type OnThisDayContent,
} from '@/hooks/calendar/useOnThisDay';

type OnThisDayHeaderProps = {content: OnThisDayContent; hasSubtitle: boolean};

export function OnThisDayHeader({
  content,
  hasSubtitle,
}: OnThisDayHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="heading">
          {ON_THIS_DAY_TITLE}
        </AppText>
        {hasSubtitle && (
          <AppText variant="caption" color="textSecondary">
            {content.subtitle}
          </AppText>
        )}
      </View>
      {content.cells.length > 0 && (
        <IconButton
          label="Play slideshow"
          icon={Play}
          variant="card"
          iconColor="accent"
          diameter={40}
          isIconFilled
          onPress={content.playSlideshow}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_TARGET,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: SPACING.md,
  },
  titles: {flex: 1},
});

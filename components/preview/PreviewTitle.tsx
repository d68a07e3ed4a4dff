import {compact} from 'es-toolkit/array';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {SPACING} from '@/constants/theme';
import {getDayKey} from '@/domain/dayKey';
import {useHasLargeText} from '@/hooks/useHasLargeText';
import {useLocale} from '@/hooks/useLocale';
import {formatDay, formatTime} from '@/utils/dateFormat';

type PreviewTitleProps = {
  timeMs: number;
  positionLabel: string | undefined;
  isCentered: boolean;
};

/** Large text gets shorter labels, so that the header leaves the photo visible. */
export function PreviewTitle({
  timeMs,
  positionLabel,
  isCentered,
}: PreviewTitleProps): ReactNode {
  const locale = useLocale();
  const hasLargeText = useHasLargeText();
  const timeLabel = formatTime(timeMs, locale);
  const subtitle = hasLargeText
    ? (positionLabel ?? timeLabel)
    : compact([timeLabel, positionLabel]).join(' · ');

  return (
    <View style={[styles.container, isCentered && styles.centered]}>
      <AppText
        role="heading"
        variant="bodyStrong"
        color="textOnMedia"
        isCentered={isCentered}
      >
        {formatDay(getDayKey(timeMs), hasLargeText ? 'medium' : 'long', locale)}
      </AppText>
      <AppText variant="caption" color="textOnMedia" isCentered={isCentered}>
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  // Takes the gaps beside the buttons, so that a large date fits one line.
  centered: {marginHorizontal: -SPACING.sm},
});

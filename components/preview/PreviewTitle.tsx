import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {getDayKey} from '@/domain/dayKey';
import {useLocale} from '@/hooks/useLocale';
import {formatDay, formatTime} from '@/utils/dateFormat';

type PreviewTitleProps = {
  timeMs: number;
  positionLabel: string | undefined;
  isCentered: boolean;
};

export function PreviewTitle({
  timeMs,
  positionLabel,
  isCentered,
}: PreviewTitleProps): ReactNode {
  const locale = useLocale();
  const timeLabel = formatTime(timeMs, locale);

  return (
    <View style={styles.container}>
      <AppText
        role="heading"
        variant="bodyStrong"
        color="textOnMedia"
        maxFontSizeMultiplier={1.4}
        isCentered={isCentered}
      >
        {formatDay(getDayKey(timeMs), 'long', locale)}
      </AppText>
      <AppText
        variant="caption"
        color="textOnMedia"
        maxFontSizeMultiplier={1.4}
        isCentered={isCentered}
      >
        {positionLabel ? `${timeLabel} · ${positionLabel}` : timeLabel}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({container: {flex: 1}});

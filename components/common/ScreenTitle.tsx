import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {TYPOGRAPHY} from '@/constants/theme';
import {clampNumber} from '@/domain/geometry';
import {useFontScale} from '@/hooks/useFontScale';
import {useHasLargeText} from '@/hooks/useHasLargeText';

/** The mean glyph advance of Inter ExtraBold in a title. */
const CHARACTER_WIDTH_EM = 0.59;
/** A short title of digits is wider than the mean predicts. */
const WIDTH_TOLERANCE_EM = 0.3;
const MIN_FONT_SIZE = 16;

type ScreenTitleProps = {title: string; availableWidth: number};

/** A title that shrinks to fit its row. Only large text wraps. */
export function ScreenTitle({
  title,
  availableWidth,
}: ScreenTitleProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const titleWidthEm =
    (title.length * CHARACTER_WIDTH_EM + WIDTH_TOLERANCE_EM) * useFontScale();
  const fontSize = clampNumber(
    Math.floor(availableWidth / titleWidthEm),
    MIN_FONT_SIZE,
    TYPOGRAPHY.title.fontSize,
  );

  return (
    <AppText
      role="heading"
      variant="title"
      numberOfLines={hasLargeText ? 2 : 1}
      adjustsFontSizeToFit
      minimumFontScale={0.7}
      style={[styles.title, {fontSize}]}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({title: {flexShrink: 1}});

import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {TYPOGRAPHY} from '@/constants/theme';
import {clampNumber} from '@/domain/geometry';

/** The mean glyph advance of Inter ExtraBold in a title. */
const CHARACTER_WIDTH_EM = 0.59;
const MIN_FONT_SIZE = 16;

type ScreenTitleProps = {title: string; availableWidth: number};

/** A title on one line, which shrinks before it is truncated. */
export function ScreenTitle({
  title,
  availableWidth,
}: ScreenTitleProps): ReactNode {
  const fontSize = clampNumber(
    Math.floor(availableWidth / (title.length * CHARACTER_WIDTH_EM)),
    MIN_FONT_SIZE,
    TYPOGRAPHY.title.fontSize,
  );

  return (
    <AppText
      role="heading"
      variant="title"
      numberOfLines={1}
      adjustsFontSizeToFit
      minimumFontScale={0.7}
      maxFontSizeMultiplier={1.3}
      style={[styles.title, {fontSize}]}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({title: {flexShrink: 1}});

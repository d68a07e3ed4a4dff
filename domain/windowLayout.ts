import type {Size} from '@/domain/geometry';

export type WindowLayout = Size & {
  /** Split-screen or a small phone: 3 columns and no filmstrip. */
  isNarrow: boolean;
  /** Has room for two panes: a tablet, or a phone in landscape. */
  isWide: boolean;
  /** A phone in landscape. */
  isShort: boolean;
};

const NARROW_PHONE_WIDTH = 340;
const NARROW_TABLET_WIDTH = 500;
const WIDE_WIDTH = 660;
const SHORT_HEIGHT = 500;

export function getWindowLayout(
  {width, height}: Size,
  isTablet: boolean,
): WindowLayout {
  return {
    width,
    height,
    isNarrow: width < (isTablet ? NARROW_TABLET_WIDTH : NARROW_PHONE_WIDTH),
    isWide: width >= WIDE_WIDTH,
    isShort: height < SHORT_HEIGHT,
  };
}

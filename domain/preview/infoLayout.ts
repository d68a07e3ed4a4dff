import {MAX_FORM_WIDTH, RADIUS} from '@/constants/theme';
import type {Rect, Size} from '@/domain/geometry';

export type InfoLayout = {
  placement: 'bottom' | 'side';
  panelFrame: Rect;
  /** What remains visible of the pager while the panel is open. */
  pagerFrame: Rect;
  hasRoomForControls: boolean;
};

const SIDE_PANEL_WIDTH = 360;
const PHOTO_ASPECT_RATIO = 3 / 2;
/** At font scale 1. Larger text takes its room from the photo. */
const MAX_PHOTO_HEIGHT_FRACTION = 0.32;

export function getInfoLayout(
  {width, height}: Size,
  insets: {top: number; right: number},
  isWide: boolean,
  fontScale: number,
): InfoLayout {
  if (isWide) {
    const panelWidth = SIDE_PANEL_WIDTH + insets.right;
    return {
      placement: 'side',
      // The light status bar would be illegible on the panel.
      panelFrame: {
        x: width - panelWidth,
        y: insets.top,
        width: panelWidth,
        height: height - insets.top,
      },
      pagerFrame: {x: 0, y: 0, width: width - panelWidth, height},
      hasRoomForControls: width - panelWidth >= MAX_FORM_WIDTH * fontScale,
    };
  }

  const photoHeight = Math.min(
    width / PHOTO_ASPECT_RATIO,
    (height * MAX_PHOTO_HEIGHT_FRACTION) / fontScale,
  );
  // The photo continues behind the sheet's rounded corners.
  const panelTop = insets.top + photoHeight - RADIUS.sheet;
  return {
    placement: 'bottom',
    panelFrame: {x: 0, y: panelTop, width, height: height - panelTop},
    pagerFrame: {x: 0, y: insets.top, width, height: photoHeight},
    hasRoomForControls: false,
  };
}

import type {SlideTransition} from '@/domain/slideshow/slideshowSettings';
import {formatNumber} from '@/utils/numberFormat';

export const TRANSITION_LABELS: Record<SlideTransition, string> = {
  none: 'None',
  fade: 'Fade',
  slide: 'Slide',
  zoom: 'Zoom',
};

export function formatSeconds(durationSec: number, locale: string): string {
  return `${formatNumber(durationSec, locale)} s`;
}

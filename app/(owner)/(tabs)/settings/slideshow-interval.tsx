import type {ReactNode} from 'react';

import {IntervalSettingsScreen} from '@/components/slideshow/IntervalSettingsScreen';

export default function SlideshowIntervalRoute(): ReactNode {
  return <IntervalSettingsScreen />;
}

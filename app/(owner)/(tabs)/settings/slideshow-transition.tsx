import type {ReactNode} from 'react';

import {TransitionSettingsScreen} from '@/components/slideshow/TransitionSettingsScreen';

export default function SlideshowTransitionRoute(): ReactNode {
  return <TransitionSettingsScreen />;
}

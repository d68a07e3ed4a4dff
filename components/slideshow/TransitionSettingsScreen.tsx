import type {ReactNode} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useStore} from 'zustand';

import {FormScreen} from '@/components/common/FormScreen';
import {ListGroup} from '@/components/common/ListGroup';
import {OptionRow} from '@/components/common/OptionRow';
import {PreviewLayout} from '@/components/settings/PreviewLayout';
import {TransitionPreview} from '@/components/slideshow/TransitionPreview';
import {
  SLIDE_TRANSITIONS,
  type SlideTransition,
} from '@/domain/slideshow/slideshowSettings';
import {useStores} from '@/hooks/useStores';
import {TRANSITION_LABELS} from '@/utils/slideshowLabels';

const DESCRIPTIONS: Record<SlideTransition, string> = {
  none: 'Cuts straight to the next photo',
  fade: 'Dissolves into the next photo',
  slide: 'Moves in from the side',
  zoom: 'Grows into view',
};
const REDUCED_MOTION_FOOTNOTE =
  'Reduce Motion is on for this device, so photos change without a transition.';

export function TransitionSettingsScreen(): ReactNode {
  const {values, updateValues} = useStore(useStores().slideshowSettingsStore);
  const isMotionReduced = useReducedMotion();

  return (
    <FormScreen title="Transition">
      <PreviewLayout
        preview={<TransitionPreview transition={values.transition} />}
      >
        <ListGroup
          footnote={isMotionReduced ? REDUCED_MOTION_FOOTNOTE : undefined}
        >
          {SLIDE_TRANSITIONS.map(transition => (
            <OptionRow
              key={transition}
              label={TRANSITION_LABELS[transition]}
              description={DESCRIPTIONS[transition]}
              isSelected={transition === values.transition}
              onSelect={() => updateValues({transition})}
            />
          ))}
        </ListGroup>
      </PreviewLayout>
    </FormScreen>
  );
}

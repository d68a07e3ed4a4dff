import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useStore} from 'zustand';

import {FormScreen} from '@/components/common/FormScreen';
import {ListGroup} from '@/components/common/ListGroup';
import {OptionRow} from '@/components/common/OptionRow';
import {TransitionPreview} from '@/components/slideshow/TransitionPreview';
import {SPACING} from '@/constants/theme';
import {
  SLIDE_TRANSITIONS,
  type SlideTransition,
} from '@/domain/slideshow/slideshowSettings';
import {useStores} from '@/hooks/useStores';
import {useWindowLayout} from '@/hooks/useWindowLayout';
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
  const {isWide} = useWindowLayout();
  const isMotionReduced = useReducedMotion();

  return (
    <FormScreen title="Transition">
      <View style={[styles.panes, isWide && styles.widePanes]}>
        <View style={isWide && styles.widePane}>
          <TransitionPreview transition={values.transition} />
        </View>
        <View style={isWide && styles.widePane}>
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
        </View>
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  panes: {gap: SPACING.lg},
  widePanes: {flexDirection: 'row'},
  widePane: {flex: 1},
});

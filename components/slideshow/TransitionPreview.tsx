import {Image} from 'expo-image';
import {useIsFocused} from 'expo-router';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {SlideTransitionView} from '@/components/slideshow/SlideTransitionView';
import {RADIUS} from '@/constants/theme';
import type {SlideRole} from '@/domain/slideshow/slide';
import type {SlideTransition} from '@/domain/slideshow/slideshowSettings';
import {useTheme} from '@/hooks/useTheme';
import {useTimeout} from '@/hooks/useTimeout';
import {TRANSITION_LABELS} from '@/utils/slideshowLabels';

const IMAGE_SOURCES = [
  require('@/assets/transition-preview/desert-dune-hike.jpg'),
  require('@/assets/transition-preview/singapore-skyline-dusk.jpg'),
  require('@/assets/transition-preview/tea-plantation.jpg'),
];
const SLIDE_ROLES: SlideRole[] = ['previous', 'current', 'next'];
const PREVIEW_INTERVAL_MS = 1_600;

type TransitionPreviewProps = {transition: SlideTransition};

/** Loops bundled photos, so that it also works with an empty library. */
export function TransitionPreview({
  transition,
}: TransitionPreviewProps): ReactNode {
  const {colors} = useTheme();
  const isFocused = useIsFocused();
  const [firstKey, setFirstKey] = useState(0);

  useTimeout(
    () => setFirstKey(firstKey + 1),
    isFocused ? PREVIEW_INTERVAL_MS : null,
    firstKey,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Transition preview: ${TRANSITION_LABELS[transition]}`}
      style={[styles.frame, {backgroundColor: colors.mediaBackground}]}
    >
      {SLIDE_ROLES.map((slideRole, roleIndex) => (
        <SlideTransitionView
          key={firstKey + roleIndex}
          slideRole={slideRole}
          transition={transition}
        >
          <Image
            source={
              IMAGE_SOURCES[(firstKey + roleIndex) % IMAGE_SOURCES.length]
            }
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        </SlideTransitionView>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {aspectRatio: 3 / 2, borderRadius: RADIUS.card, overflow: 'hidden'},
});

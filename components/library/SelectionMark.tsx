import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from '@/components/common/Icon';
import {COLORS, RADIUS} from '@/constants/theme';

type SelectionMarkProps = {isSelected: boolean; isCompact: boolean};

/** The mark lies on a photo, so it has the same colors in both themes. */
const {accent, backdrop, mediaOverlay, textOnMedia} = COLORS.light;

export function SelectionMark({
  isSelected,
  isCompact,
}: SelectionMarkProps): ReactNode {
  return (
    <>
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.overlay]} />}
      <View
        style={[
          styles.mark,
          isCompact && styles.compactMark,
          isSelected && styles.selectedMark,
        ]}
      >
        {isSelected && (
          <Icon
            icon={Check}
            size={isCompact ? 9 : 14}
            color="textOnMedia"
            strokeWidth={3}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {backgroundColor: backdrop, opacity: 0.7},
  mark: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: textOnMedia,
    backgroundColor: backdrop,
    boxShadow: `0 0 3px ${mediaOverlay}`,
  },
  compactMark: {top: 2, right: 2, width: 15, height: 15, borderWidth: 1.5},
  selectedMark: {backgroundColor: accent},
});

import Move from 'lucide-react-native/icons/move';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@/components/common/AppText';
import {IconButton} from '@/components/common/IconButton';
import {AspectChips} from '@/components/editor/AspectChips';
import {CropStepButtons} from '@/components/editor/CropStepButtons';
import type {EditControlProps} from '@/components/editor/editControlProps';
import {SPACING} from '@/constants/theme';
import {isCropChangedBy, isPortraitCrop} from '@/domain/editor/imageEdit';
import {getOutputSize} from '@/domain/editor/outputSize';
import {isKnownSize} from '@/domain/geometry';
import {formatDimensions} from '@/utils/photoFormat';

export function CropControls(props: EditControlProps): ReactNode {
  const {edit, isDisabled, onAction} = props;
  const [hasStepButtons, setHasStepButtons] = useState(false);
  const isPortrait = isPortraitCrop(edit);

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          label={isPortrait ? 'Landscape crop' : 'Portrait crop'}
          icon={isPortrait ? RectangleHorizontal : RectangleVertical}
          variant="overlay"
          diameter={32}
          isDisabled={
            isDisabled || !isCropChangedBy(edit, {type: 'transposeCrop'})
          }
          onPress={() => onAction({type: 'transposeCrop'})}
        />
        <View accessible aria-live="polite">
          <AppText
            variant="captionStrong"
            color="textSecondary"
            isCentered
            style={styles.dimensions}
          >
            {isKnownSize(edit.sourceSize) &&
              formatDimensions(getOutputSize(edit))}
          </AppText>
        </View>
        <IconButton
          label={hasStepButtons ? 'Hide crop buttons' : 'Adjust crop'}
          icon={Move}
          variant={hasStepButtons ? 'primary' : 'overlay'}
          diameter={32}
          isDisabled={isDisabled}
          onPress={() => setHasStepButtons(!hasStepButtons)}
        />
      </View>
      {hasStepButtons && <CropStepButtons {...props} />}
      <AspectChips {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  dimensions: {minWidth: 104, fontVariant: ['tabular-nums']},
});

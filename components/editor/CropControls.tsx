import Move from 'lucide-react-native/icons/move';
import Ratio from 'lucide-react-native/icons/ratio';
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
import {formatDimensions} from '@/utils/photoFormat';

export function CropControls(props: EditControlProps): ReactNode {
  const {edit, isDisabled, onAction} = props;
  const [hasStepButtons, setHasStepButtons] = useState(false);

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          label={isPortraitCrop(edit) ? 'Landscape crop' : 'Portrait crop'}
          icon={Ratio}
          variant="overlay"
          diameter={32}
          isDisabled={
            isDisabled || !isCropChangedBy(edit, {type: 'transposeCrop'})
          }
          onPress={() => onAction({type: 'transposeCrop'})}
        />
        <AppText
          aria-live="polite"
          variant="captionStrong"
          color="textSecondary"
          isCentered
          style={styles.dimensions}
        >
          {edit.sourceSize.width > 0 && formatDimensions(getOutputSize(edit))}
        </AppText>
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

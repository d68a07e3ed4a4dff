import FlipVertical from 'lucide-react-native/icons/carets-to-axis-dashed-horizontal';
import FlipHorizontal from 'lucide-react-native/icons/carets-to-axis-dashed-vertical';
import RotateCcwSquare from 'lucide-react-native/icons/rotate-ccw-square';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactNode} from 'react';

import {Toolbar} from '@/components/common/Toolbar';
import {ToolbarButton} from '@/components/common/ToolbarButton';
import type {EditControlProps} from '@/components/editor/editControlProps';
import {hasChanges} from '@/domain/editor/imageEdit';

export function EditorToolbar({
  edit,
  isDisabled,
  onAction,
}: EditControlProps): ReactNode {
  const isInitialState = !hasChanges(edit) && edit.aspectPreset === 'free';

  return (
    <Toolbar isTransparent wrappedLayout="twoColumns">
      <ToolbarButton
        label="Rotate"
        icon={RotateCcwSquare}
        isDisabled={isDisabled}
        onPress={() => onAction({type: 'rotate'})}
      />
      <ToolbarButton
        label="Flip horizontal"
        icon={FlipHorizontal}
        isDisabled={isDisabled}
        onPress={() => onAction({type: 'flip', direction: 'horizontal'})}
      />
      <ToolbarButton
        label="Flip vertical"
        icon={FlipVertical}
        isDisabled={isDisabled}
        onPress={() => onAction({type: 'flip', direction: 'vertical'})}
      />
      <ToolbarButton
        label="Reset"
        icon={Undo2}
        isDisabled={isDisabled || isInitialState}
        onPress={() => onAction({type: 'reset'})}
      />
    </Toolbar>
  );
}

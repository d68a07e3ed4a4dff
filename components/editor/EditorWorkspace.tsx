import {type ReactNode, useReducer, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {CopyNotice} from '@/components/editor/CopyNotice';
import {CropCanvas} from '@/components/editor/CropCanvas';
import {DiscardSheet} from '@/components/editor/DiscardSheet';
import {EditorLayout} from '@/components/editor/EditorLayout';
import type {Asset} from '@/domain/asset';
import type {AssetScope} from '@/domain/assetScope';
import {
  createImageEdit,
  hasChanges,
  reduceImageEdit,
} from '@/domain/editor/imageEdit';
import type {Size} from '@/domain/geometry';
import {useSaveEdit} from '@/hooks/editor/useSaveEdit';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {useSystemBack} from '@/hooks/useSystemBack';

type EditorWorkspaceProps = {
  asset: Asset;
  scope: AssetScope;
  sourceSize: Size;
  /** While it is set, the source is not ready and the controls are disabled. */
  loadingStatus: 'loading' | 'downloading' | null;
};

export function EditorWorkspace({
  asset,
  scope,
  sourceSize,
  loadingStatus,
}: EditorWorkspaceProps): ReactNode {
  const [edit, dispatch] = useReducer(
    reduceImageEdit,
    sourceSize,
    createImageEdit,
  );
  const {runAction: saveEdit, isPending: isSaving} = useSaveEdit(asset, scope);
  const {size: canvasSize, onLayout} = useLayoutSize();
  const [isDiscardSheetOpen, setIsDiscardSheetOpen] = useState(false);
  const activity = isSaving ? 'saving' : loadingStatus;

  // Unlike Cancel, the back gesture can be triggered while reaching for a handle.
  useSystemBack(hasChanges(edit), () => setIsDiscardSheetOpen(!isSaving));

  return (
    <>
      <EditorLayout
        edit={edit}
        activity={activity}
        notice={<CopyNotice asset={asset} sourceSize={sourceSize} />}
        onAction={dispatch}
        onSave={() => saveEdit(edit)}
      >
        <View onLayout={onLayout} style={StyleSheet.absoluteFill}>
          {canvasSize && (
            <CropCanvas
              asset={asset}
              edit={edit}
              size={canvasSize}
              isDisabled={activity !== null}
              onCropChange={cropRect => dispatch({type: 'setCrop', cropRect})}
            />
          )}
        </View>
      </EditorLayout>
      <DiscardSheet
        isOpen={isDiscardSheetOpen}
        onClose={() => setIsDiscardSheetOpen(false)}
      />
    </>
  );
}

import {noop} from 'es-toolkit/function';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {AssetImage} from '@/components/common/AssetImage';
import {CopyNotice} from '@/components/editor/CopyNotice';
import {EditorLayout} from '@/components/editor/EditorLayout';
import {EditorProgress} from '@/components/editor/EditorProgress';
import type {Asset} from '@/domain/asset';
import {CANVAS_PADDING} from '@/domain/editor/canvasLayout';
import {createImageEdit} from '@/domain/editor/imageEdit';

type EditorPlaceholderProps = {
  /** Undefined while the library is loading. */
  asset?: Asset;
  isDownloading?: boolean;
};

const UNKNOWN_SIZE = {width: 0, height: 0};

/** The final layout, with its controls disabled, while the source loads. */
export function EditorPlaceholder({
  asset,
  isDownloading = false,
}: EditorPlaceholderProps): ReactNode {
  return (
    <EditorLayout
      edit={createImageEdit(asset ?? UNKNOWN_SIZE)}
      status="loading"
      notice={asset && <CopyNotice asset={asset} sourceSize={asset} />}
      onAction={noop}
      onSave={noop}
    >
      {asset && (
        <AssetImage asset={asset} contentFit="contain" style={styles.image} />
      )}
      <EditorProgress label={isDownloading ? 'Downloading…' : 'Opening…'} />
    </EditorLayout>
  );
}

const styles = StyleSheet.create({image: {flex: 1, margin: CANVAS_PADDING}});

import {noop} from 'es-toolkit/function';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Skeleton} from '@/components/common/Skeleton';
import {EditorLayout} from '@/components/editor/EditorLayout';
import {CANVAS_PADDING} from '@/domain/editor/canvasLayout';
import {createImageEdit} from '@/domain/editor/imageEdit';

const EMPTY_EDIT = createImageEdit({width: 0, height: 0});

/** The final layout, with its controls disabled, until the size is known. */
export function EditorPlaceholder(): ReactNode {
  return (
    <EditorLayout
      edit={EMPTY_EDIT}
      activity="loading"
      onAction={noop}
      onSave={noop}
    >
      <Skeleton style={styles.image} />
    </EditorLayout>
  );
}

const styles = StyleSheet.create({
  image: {flex: 1, margin: CANVAS_PADDING, opacity: 0.3},
});

import type {ComponentProps, ReactNode} from 'react';

import {EmptyState} from '@/components/common/EmptyState';
import {EditorHeader} from '@/components/editor/EditorHeader';
import {useGoBack} from '@/hooks/useGoBack';

/** Replaces the editor when there is nothing that it can edit. */
export function EditorMessage(
  props: ComponentProps<typeof EmptyState>,
): ReactNode {
  const goBack = useGoBack();

  return (
    <>
      <EditorHeader />
      <EmptyState
        {...props}
        action={props.action ?? {label: 'Go back', onPress: goBack}}
      />
    </>
  );
}

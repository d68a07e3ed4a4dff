import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';

import {EditorMessage} from '@/components/editor/EditorMessage';
import {EditorPlaceholder} from '@/components/editor/EditorPlaceholder';
import {EditorWorkspace} from '@/components/editor/EditorWorkspace';
import type {Asset} from '@/domain/asset';
import type {AssetScope} from '@/domain/assetScope';
import {isKnownSize} from '@/domain/geometry';
import {useOriginalRead} from '@/hooks/useOriginalRead';
import {useServices} from '@/hooks/useServices';

const FAILURE_MESSAGES = {
  offline: {
    icon: CloudOff,
    title: "You're offline",
    message:
      'This photo is stored in the cloud. Connect to the internet and it will open here.',
  },
  downloadFailed: {
    icon: CloudAlert,
    title: "Couldn't download",
    message:
      'This photo is stored in the cloud. Check your connection and try again.',
  },
  readFailed: {
    icon: TriangleAlert,
    title: "Couldn't open this photo",
    message: "Its file may be damaged, or in a format that can't be edited.",
  },
};

type PhotoEditorProps = {asset: Asset; scope: AssetScope};

/** Shows the source at its listed size, and edits it once it is measured. */
export function PhotoEditor({asset, scope}: PhotoEditorProps): ReactNode {
  const {imageEditor} = useServices();
  const {read, retryRead} = useOriginalRead(asset, () =>
    imageEditor.measureImage(asset),
  );

  if (read.status === 'failed') {
    return (
      <EditorMessage
        {...FAILURE_MESSAGES[read.failure]}
        action={
          read.failure === 'offline'
            ? undefined
            : {label: 'Retry', onPress: retryRead}
        }
      />
    );
  }

  const loadingStatus = read.status === 'complete' ? null : read.status;
  const sourceSize = read.status === 'complete' ? read.value : asset;
  if (!isKnownSize(sourceSize)) {
    return <EditorPlaceholder />;
  }
  return (
    <EditorWorkspace
      key={`${sourceSize.width}x${sourceSize.height}`}
      asset={asset}
      scope={scope}
      sourceSize={sourceSize}
      loadingStatus={loadingStatus}
    />
  );
}

import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';

import {Button} from '@/components/common/Button';
import {ListRow} from '@/components/common/ListRow';
import type {OriginalFailure} from '@/hooks/useOriginalRead';

const FAILURE_ROWS = {
  offline: {
    icon: CloudOff,
    label: 'Stored in the cloud',
    description: 'Connect to the internet to see camera details.',
  },
  downloadFailed: {
    icon: CloudAlert,
    label: "Couldn't download details",
    description: 'Check your connection.',
  },
  readFailed: {
    icon: TriangleAlert,
    label: "Couldn't read details",
    description: "The file didn't open.",
  },
};

type DetailFailureRowProps = {failure: OriginalFailure; onRetry: () => void};

export function DetailFailureRow({
  failure,
  onRetry,
}: DetailFailureRowProps): ReactNode {
  return (
    <ListRow
      {...FAILURE_ROWS[failure]}
      trailing={
        failure !== 'offline' && (
          <Button
            label="Retry"
            variant="tinted"
            size="small"
            onPress={onRetry}
          />
        )
      }
    />
  );
}

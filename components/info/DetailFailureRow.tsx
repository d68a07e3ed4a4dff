import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '@/components/common/Button';
import {ListRow} from '@/components/common/ListRow';
import {SPACING} from '@/constants/theme';
import {useHasLargeText} from '@/hooks/useHasLargeText';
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
  const hasLargeText = useHasLargeText();
  const rowProps = FAILURE_ROWS[failure];

  // An offline read is retried when the connection returns.
  if (failure === 'offline') {
    return <ListRow {...rowProps} />;
  }

  const retryButton = (
    <Button label="Retry" variant="tinted" size="small" onPress={onRetry} />
  );
  if (hasLargeText) {
    return (
      <View>
        <ListRow {...rowProps} />
        <View style={styles.buttonRow}>{retryButton}</View>
      </View>
    );
  }
  return <ListRow {...rowProps} trailing={retryButton} />;
}

const styles = StyleSheet.create({
  buttonRow: {paddingHorizontal: SPACING.md, paddingBottom: SPACING.md},
});

import Download from 'lucide-react-native/icons/download';
import type {ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';

import {Button} from '@/components/common/Button';
import {FormScreen} from '@/components/common/FormScreen';
import {ListGroup} from '@/components/common/ListGroup';
import {ListRow} from '@/components/common/ListRow';
import {ProgressBar} from '@/components/common/ProgressBar';
import {GroupProgressList} from '@/components/import/GroupProgressList';
import {JobCountTiles} from '@/components/import/JobCountTiles';
import {StatusCard} from '@/components/import/StatusCard';
import type {ImportProgress} from '@/domain/import/importJob';
import type {ImportPlan} from '@/domain/import/importPlan';
import {useLocale} from '@/hooks/useLocale';
import {useTheme} from '@/hooks/useTheme';
import {formatNumber} from '@/utils/numberFormat';

type ImportProgressScreenProps = {
  plan: ImportPlan;
  progress: ImportProgress;
  isStopRequested: boolean;
  onStop: () => void;
};

export function ImportProgressScreen({
  plan: {groups, mediaFileCount, skippedFiles},
  progress: {importedCount, failedCount, currentPath},
  isStopRequested,
  onStop,
}: ImportProgressScreenProps): ReactNode {
  const {colors} = useTheme();
  const locale = useLocale();
  const processedCount = importedCount + failedCount;

  return (
    <FormScreen title="Read In">
      <StatusCard
        icon={Download}
        title={isStopRequested ? 'Stopping…' : 'Importing…'}
        message={`File ${formatNumber(processedCount + 1, locale)} of ${formatNumber(mediaFileCount, locale)}`}
      >
        <ProgressBar
          label="Import progress"
          progress={processedCount / mediaFileCount}
        />
        <JobCountTiles
          importedCount={importedCount}
          skippedCount={skippedFiles.length}
          failedCount={failedCount}
        />
        {/* In the footer, a double tap on Import would press this. */}
        <Button
          label="Stop"
          variant="card"
          isDisabled={isStopRequested}
          onPress={onStop}
        />
      </StatusCard>
      <ListGroup
        title="Now importing"
        footnote="You can look around Vitrine meanwhile. Keep the app open until the import finishes."
      >
        <ListRow
          label={currentPath}
          leading={<ActivityIndicator aria-hidden color={colors.accent} />}
        />
      </ListGroup>
      <GroupProgressList groups={groups} processedCount={processedCount} />
    </FormScreen>
  );
}

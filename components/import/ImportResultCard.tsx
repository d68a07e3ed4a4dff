import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';

import {JobCountTiles} from '@/components/import/JobCountTiles';
import {StatusCard, type StatusCardProps} from '@/components/import/StatusCard';
import {type ImportResult, isJobAborted} from '@/domain/import/importJob';
import {useDirectoryLabel} from '@/hooks/import/useDirectoryLabel';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useLocale} from '@/hooks/useLocale';
import {formatImportOutcome} from '@/utils/importLabels';

function getHeading(result: ImportResult): Omit<StatusCardProps, 'message'> {
  if (result.outcome === 'stopped') {
    return {icon: Pause, title: 'Import stopped'};
  }
  if (isJobAborted(result) || result.importedCount === 0) {
    return {icon: TriangleAlert, isError: true, title: 'Import failed'};
  }
  return {
    icon: result.failures.length > 0 ? TriangleAlert : Check,
    title: 'Import finished',
  };
}

export function ImportResultCard({result}: {result: ImportResult}): ReactNode {
  const locale = useLocale();
  const directoryLabel = useDirectoryLabel();
  const heading = getHeading(result);

  useAnnouncement(heading.title);

  return (
    <StatusCard
      {...heading}
      message={formatImportOutcome(result, directoryLabel, locale)}
    >
      <JobCountTiles
        importedCount={result.importedCount}
        skippedCount={result.skippedFiles.length}
        failedCount={result.failures.length}
      />
    </StatusCard>
  );
}

import Check from 'lucide-react-native/icons/check';
import FileClock from 'lucide-react-native/icons/file-clock';
import FileX from 'lucide-react-native/icons/file-x';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';

import {Button} from '@/components/common/Button';
import {FormScreen} from '@/components/common/FormScreen';
import {Icon} from '@/components/common/Icon';
import {ListGroup} from '@/components/common/ListGroup';
import {ListRow} from '@/components/common/ListRow';
import {ButtonRow} from '@/components/import/ButtonRow';
import {ImportedGroupRow} from '@/components/import/ImportedGroupRow';
import {JobCountTiles} from '@/components/import/JobCountTiles';
import {PagedListGroup} from '@/components/import/PagedListGroup';
import {SkippedFileList} from '@/components/import/SkippedFileList';
import {StatusCard, type StatusCardProps} from '@/components/import/StatusCard';
import type {ImportResult} from '@/domain/import/importJob';
import {useDirectoryLabel} from '@/hooks/import/useDirectoryLabel';
import {useGoBack} from '@/hooks/useGoBack';
import {useLocale} from '@/hooks/useLocale';
import {FAILURE_MESSAGES} from '@/utils/importLabels';
import {formatCount} from '@/utils/numberFormat';

type ImportResultScreenProps = {result: ImportResult; onDismiss: () => void};

function describeResult(
  {outcome, importedCount, failures, remainingFiles}: ImportResult,
  directoryLabel: string,
  locale: string,
): StatusCardProps {
  const remainder = `${formatCount(remainingFiles.length + failures.length, 'file', locale)} stayed in ${directoryLabel}.`;
  const error = {icon: TriangleAlert, isError: true, title: 'Import failed'};

  if (outcome === 'accessChanged') {
    return {
      ...error,
      message: `Photo access changed during the import. ${remainder}`,
    };
  }
  if (outcome === 'libraryUnavailable') {
    return {
      ...error,
      message: `The photo library stopped answering. ${remainder}`,
    };
  }
  if (outcome === 'stopped') {
    return {icon: Pause, title: 'Import stopped', message: remainder};
  }
  if (importedCount === 0) {
    return {...error, message: remainder};
  }
  return {
    icon: failures.length > 0 ? TriangleAlert : Check,
    title: 'Import finished',
    message: `Imported files were removed from ${directoryLabel}`,
  };
}

export function ImportResultScreen({
  result,
  onDismiss,
}: ImportResultScreenProps): ReactNode {
  const locale = useLocale();
  const directoryLabel = useDirectoryLabel();
  const goBack = useGoBack('/settings');
  const {
    importedCount,
    importedGroups,
    failures,
    remainingFiles,
    skippedFiles,
  } = result;
  const isIncomplete = failures.length + remainingFiles.length > 0;

  function closeScreen(): void {
    goBack();
    onDismiss();
  }

  const footer = (
    <ButtonRow>
      {isIncomplete && (
        <Button
          label="Try again"
          variant="tinted"
          size="large"
          onPress={onDismiss}
        />
      )}
      <Button label="Done" size="large" onPress={closeScreen} />
    </ButtonRow>
  );

  return (
    <FormScreen title="Read In" footer={footer}>
      <StatusCard {...describeResult(result, directoryLabel, locale)}>
        <JobCountTiles
          importedCount={importedCount}
          skippedCount={skippedFiles.length}
          failedCount={failures.length}
        />
      </StatusCard>
      <PagedListGroup
        title="Failed"
        rows={failures}
        renderRow={({file, reason}) => (
          <ListRow
            key={file.path}
            leading={
              <Icon icon={FileX} color="destructive" strokeWidth={1.75} />
            }
            label={file.path}
            description={FAILURE_MESSAGES[reason]}
          />
        )}
      />
      <PagedListGroup
        title={
          importedGroups.every(group => group.album) ? 'Albums' : 'Imported'
        }
        rows={importedGroups}
        renderRow={group => (
          <ImportedGroupRow key={group.album?.id ?? ''} group={group} />
        )}
      />
      <PagedListGroup
        title="Remaining"
        footnote="Trying again continues where this import ended."
        rows={remainingFiles}
        renderRow={file => (
          <ListRow
            key={file.path}
            icon={FileClock}
            label={file.path}
            description="Not imported yet. Left in the folder."
          />
        )}
      />
      <SkippedFileList title="Skipped" files={skippedFiles} />
      {!isIncomplete && (
        <ListGroup>
          <ListRow
            icon={FolderInput}
            label="Check for more files"
            onPress={onDismiss}
          />
        </ListGroup>
      )}
    </FormScreen>
  );
}

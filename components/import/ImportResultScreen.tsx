import FileClock from 'lucide-react-native/icons/file-clock';
import FileX from 'lucide-react-native/icons/file-x';
import FolderInput from 'lucide-react-native/icons/folder-input';
import type {ReactNode} from 'react';

import {Button} from '@/components/common/Button';
import {FormScreen} from '@/components/common/FormScreen';
import {Icon} from '@/components/common/Icon';
import {ListGroup} from '@/components/common/ListGroup';
import {ListRow} from '@/components/common/ListRow';
import {ButtonRow} from '@/components/import/ButtonRow';
import {ImportedGroupRow} from '@/components/import/ImportedGroupRow';
import {ImportResultCard} from '@/components/import/ImportResultCard';
import {PagedListGroup} from '@/components/import/PagedListGroup';
import {SkippedFileList} from '@/components/import/SkippedFileList';
import type {ImportResult} from '@/domain/import/importJob';
import {useGoBack} from '@/hooks/useGoBack';
import {FAILURE_MESSAGES} from '@/utils/importLabels';

type ImportResultScreenProps = {result: ImportResult; onDismiss: () => void};

export function ImportResultScreen({
  result,
  onDismiss,
}: ImportResultScreenProps): ReactNode {
  const goBack = useGoBack('/settings');
  const {importedGroups, failures, remainingFiles, skippedFiles} = result;
  const isIncomplete = failures.length + remainingFiles.length > 0;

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
      <Button label="Done" size="large" onPress={goBack} />
    </ButtonRow>
  );

  return (
    <FormScreen title="Read In" footer={footer}>
      <ImportResultCard result={result} />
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

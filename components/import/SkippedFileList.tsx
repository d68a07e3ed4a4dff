import FileText from 'lucide-react-native/icons/file-text';
import type {ReactNode} from 'react';

import {ListRow} from '@/components/common/ListRow';
import {PagedListGroup} from '@/components/import/PagedListGroup';
import type {ImportFile} from '@/domain/import/importFile';
import {getSkipMessage} from '@/utils/importLabels';

type SkippedFileListProps = {title: string; files: readonly ImportFile[]};

export function SkippedFileList({
  title,
  files,
}: SkippedFileListProps): ReactNode {
  return (
    <PagedListGroup
      title={title}
      rows={files}
      renderRow={file => (
        <ListRow
          key={file.path}
          icon={FileText}
          label={file.path}
          description={getSkipMessage(file.name)}
        />
      )}
    />
  );
}

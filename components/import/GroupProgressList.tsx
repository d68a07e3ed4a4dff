import Check from 'lucide-react-native/icons/check';
import Folder from 'lucide-react-native/icons/folder';
import type {ReactNode} from 'react';

import {ListRow} from '@/components/common/ListRow';
import {PagedListGroup} from '@/components/import/PagedListGroup';
import {clampNumber} from '@/domain/geometry';
import type {ImportGroup} from '@/domain/import/importPlan';
import {useLocale} from '@/hooks/useLocale';
import {ROOT_GROUP_LABEL} from '@/utils/importLabels';
import {formatNumber} from '@/utils/numberFormat';

type GroupProgressListProps = {
  groups: readonly ImportGroup[];
  /** The number of files that the job has finished, over all groups. */
  processedCount: number;
};

function addStartIndices(
  groups: readonly ImportGroup[],
): (ImportGroup & {startIndex: number})[] {
  let endIndex = 0;
  return groups.map(group => {
    const startIndex = endIndex;
    endIndex += group.files.length;
    return {...group, startIndex};
  });
}

export function GroupProgressList({
  groups,
  processedCount,
}: GroupProgressListProps): ReactNode {
  const locale = useLocale();

  return (
    <PagedListGroup
      title="Folders"
      rows={addStartIndices(groups)}
      renderRow={({albumTitle, files, startIndex}) => {
        const finishedCount = clampNumber(
          processedCount - startIndex,
          0,
          files.length,
        );
        return (
          <ListRow
            key={startIndex}
            icon={finishedCount === files.length ? Check : Folder}
            label={albumTitle ?? ROOT_GROUP_LABEL}
            value={`${formatNumber(finishedCount, locale)} of ${formatNumber(files.length, locale)}`}
          />
        );
      }}
    />
  );
}

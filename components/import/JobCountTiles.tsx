import type {ReactNode} from 'react';

import {CountTiles} from '@/components/import/CountTiles';

type JobCountTilesProps = {
  importedCount: number;
  skippedCount: number;
  failedCount: number;
};

export function JobCountTiles({
  importedCount,
  skippedCount,
  failedCount,
}: JobCountTilesProps): ReactNode {
  return (
    <CountTiles
      tiles={[
        {label: 'Imported', count: importedCount},
        {label: 'Skipped', count: skippedCount},
        {label: 'Failed', count: failedCount, isError: true},
      ]}
    />
  );
}

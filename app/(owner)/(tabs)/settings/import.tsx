import type {ReactNode} from 'react';

import {ImportListingScreen} from '@/components/import/ImportListingScreen';
import {ImportProgressScreen} from '@/components/import/ImportProgressScreen';
import {ImportResultScreen} from '@/components/import/ImportResultScreen';
import {useImportJob} from '@/hooks/import/useImportJob';

export default function ImportRoute(): ReactNode {
  const {job, isStopRequested, startJob, stopJob, dismissResult} =
    useImportJob();

  switch (job.status) {
    case 'idle':
      return <ImportListingScreen onImport={plan => void startJob(plan)} />;
    case 'running':
      return (
        <ImportProgressScreen
          plan={job.plan}
          progress={job.progress}
          isStopRequested={isStopRequested}
          onStop={stopJob}
        />
      );
    case 'done':
    case 'failed':
      return (
        <ImportResultScreen result={job.result} onDismiss={dismissResult} />
      );
  }
}

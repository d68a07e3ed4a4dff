import type {ReactNode} from 'react';

import {DoubleTapGuard} from '@/components/common/DoubleTapGuard';
import {ImportListingScreen} from '@/components/import/ImportListingScreen';
import {ImportProgressScreen} from '@/components/import/ImportProgressScreen';
import {ImportResultScreen} from '@/components/import/ImportResultScreen';
import {useImportJob} from '@/hooks/import/useImportJob';

export default function ImportRoute(): ReactNode {
  const {job, isStopRequested, startJob, stopJob, dismissResult} =
    useImportJob();

  return (
    <>
      {job.status === 'idle' && (
        <ImportListingScreen onImport={plan => void startJob(plan)} />
      )}
      {job.status === 'running' && (
        <ImportProgressScreen
          plan={job.plan}
          progress={job.progress}
          isStopRequested={isStopRequested}
          onStop={stopJob}
        />
      )}
      {(job.status === 'done' || job.status === 'failed') && (
        <ImportResultScreen result={job.result} onDismiss={dismissResult} />
      )}
      {/* The Settings row, Import and Done can all lie at one point. */}
      <DoubleTapGuard key={job.status} />
    </>
  );
}

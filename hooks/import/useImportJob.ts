import {useFocusEffect} from 'expo-router';
import {useEffect} from 'react';
import {useStore} from 'zustand';

import {useStores} from '@/hooks/useStores';
import type {ImportJobState} from '@/store/import/importJobStore';

/**
 * While the calling screen is focused, a finished job shows no toast. Closing
 * the screen dismisses its result, so that the next visit lists the directory.
 */
export function useImportJob(): ImportJobState {
  const {importJobStore} = useStores();
  const jobState = useStore(importJobStore);
  const {observeJob, dismissResult} = jobState;

  useFocusEffect(observeJob);
  useEffect(() => dismissResult, [dismissResult]);

  return jobState;
}

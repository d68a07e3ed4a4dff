import {useFocusEffect} from 'expo-router';
import {useStore} from 'zustand';

import {useStores} from '@/hooks/useStores';
import type {ImportJobState} from '@/store/import/importJobStore';

/** While the calling screen is focused, a finished job shows no toast. */
export function useImportJob(): ImportJobState {
  const {importJobStore} = useStores();
  const jobState = useStore(importJobStore);

  useFocusEffect(jobState.observeJob);

  return jobState;
}

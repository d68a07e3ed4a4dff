import {useRouter} from 'expo-router';

import type {MediaFilter} from '@/domain/mediaFilter';
import {useStores} from '@/hooks/useStores';

/**
 * Returns the Library tab to all days. It keeps the visible `mediaFilter`,
 * because the stored one could hide the day that the list stays on.
 */
export function useRemoveDayFilter(mediaFilter: MediaFilter): () => void {
  const router = useRouter();
  const {viewPrefsStore} = useStores();

  return () => {
    viewPrefsStore.getState().updateValues({mediaFilter});
    router.setParams({dayKey: undefined});
  };
}

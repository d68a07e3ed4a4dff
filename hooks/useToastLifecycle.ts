import {useStore} from 'zustand';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useStores} from '@/hooks/useStores';
import {useTimeout} from '@/hooks/useTimeout';

const TOAST_DURATION_MS = 4_000;

/** Announces and dismisses each toast once, however many screens draw it. */
export function useToastLifecycle(): void {
  const {toastStore} = useStores();
  const {toast, dismissToast} = useStore(toastStore);

  useAnnouncement(toast?.message);
  useTimeout(dismissToast, toast && TOAST_DURATION_MS, toast);
}

import {createStore, type StoreApi} from 'zustand/vanilla';

/** Videos in Preview start by themselves, so each launch begins muted. */
export type VideoSoundStore = StoreApi<{
  isMuted: boolean;
  toggleMuted: () => void;
}>;

export function createVideoSoundStore(): VideoSoundStore {
  return createStore(set => ({
    isMuted: true,
    toggleMuted: () => set(state => ({isMuted: !state.isMuted})),
  }));
}

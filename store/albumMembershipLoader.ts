import {isEqual} from 'es-toolkit/predicate';

import type {Logger} from '@/services/logger';
import type {AlbumMembership, AlbumStore} from '@/store/albumStore';

type MembershipLoader = {
  observeMembership: (albumId: string) => () => void;
  /** Reads the observed albums for which `shouldRead` is true again. */
  refreshMemberships: (
    shouldRead: (albumId: string) => boolean,
  ) => Promise<void>;
};

type Observation = {albumId: string; observerCount: number; requestId: number};

/** Maintains `membershipsByAlbumId` of `store`. */
export function createMembershipLoader(
  store: AlbumStore,
  listAssetIds: (albumId: string) => Promise<string[]>,
  logger: Logger,
): MembershipLoader {
  const observationsByAlbumId = new Map<string, Observation>();

  function getMembership(albumId: string): AlbumMembership | undefined {
    return store.getState().membershipsByAlbumId[albumId];
  }

  function setMembership(albumId: string, membership?: AlbumMembership): void {
    store.setState(({membershipsByAlbumId}) => ({
      membershipsByAlbumId: {...membershipsByAlbumId, [albumId]: membership},
    }));
  }

  async function readMembership(albumId: string): Promise<AlbumMembership> {
    try {
      return {assetIds: await listAssetIds(albumId), loadStatus: 'complete'};
    } catch (error) {
      logger.logError(`Failed to list assets of albumId=${albumId}`, error);
      // Emptying an open album would clear its selection and close its Preview.
      const membership = getMembership(albumId);
      return membership?.loadStatus === 'complete'
        ? membership
        : {assetIds: [], loadStatus: 'error'};
    }
  }

  async function loadMembership(observation: Observation): Promise<void> {
    const {albumId} = observation;
    const requestId = ++observation.requestId;
    const membership = await readMembership(albumId);
    const isCurrent =
      requestId === observation.requestId && observation.observerCount > 0;
    if (isCurrent && !isEqual(membership, getMembership(albumId))) {
      setMembership(albumId, membership);
    }
  }

  return {
    observeMembership: albumId => {
      const observation = observationsByAlbumId.get(albumId) ?? {
        albumId,
        observerCount: 0,
        requestId: 0,
      };
      observationsByAlbumId.set(albumId, observation);
      if (++observation.observerCount === 1) {
        void loadMembership(observation);
      }
      return () => {
        if (--observation.observerCount === 0) {
          observationsByAlbumId.delete(albumId);
          setMembership(albumId);
        }
      };
    },
    refreshMemberships: async shouldRead => {
      await Promise.all(
        Array.from(observationsByAlbumId.values())
          .filter(observation => shouldRead(observation.albumId))
          .map(loadMembership),
      );
    },
  };
}

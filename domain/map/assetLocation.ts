import type {Asset} from '@/domain/asset';

export type AssetLocation = Pick<Asset, 'latitude' | 'longitude'>;

/** The locations that Android does not list with its assets. */
export type LocationIndex = {
  /** Undefined until the asset is indexed. */
  findLocation: (asset: Asset) => AssetLocation | undefined;
};

export const NO_LOCATION: AssetLocation = {latitude: null, longitude: null};

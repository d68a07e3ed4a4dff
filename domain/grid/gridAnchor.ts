import type {Asset} from '@/domain/asset';

/** A scroll position that stays meaningful when the layout changes. */
export type GridAnchor = {
  asset: Asset;
  /** The part of the asset's cell that is above `viewportY`, from 0 to 1. */
  cellFraction: number;
  viewportY: number;
};

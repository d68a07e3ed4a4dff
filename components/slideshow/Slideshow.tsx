import type {ReactNode} from 'react';

import type {Asset} from '@/domain/asset';

type SlideshowProps = {
  /** Not empty, in playing order. It may change while the slideshow runs. */
  assets: readonly Asset[];
  initialAssetIndex: number;
  isPaused?: boolean;
  isMuted: boolean;
  isLooping: boolean;
  /** Called as the transition to `asset` starts. */
  onAssetChange: (asset: Asset, assetIndex: number) => void;
  /** Called after the last slide unless `isLooping`. */
  onEnd?: () => void;
  /** Drawn behind and in front of each slide, and transitioned with it. */
  renderBackground?: (asset: Asset) => ReactNode;
  renderOverlay?: (asset: Asset, assetIndex: number) => ReactNode;
};

/**
 * Plays with the stored interval, transition and shuffle settings and fills its
 * parent. The visible slide has `testID="slide-<assetId>"`.
 */
export function Slideshow(_props: SlideshowProps): ReactNode {
  return null;
}

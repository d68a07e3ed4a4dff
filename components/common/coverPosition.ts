import type {ImageContentPosition} from 'expo-image';

import type {Asset} from '@/domain/asset';

const PORTRAIT_POSITION: ImageContentPosition = {left: '50%', top: '15%'};

/** A centered crop to a wide frame would omit the face in a portrait photo. */
export function getCoverPosition({width, height}: Asset): ImageContentPosition {
  return height > width ? PORTRAIT_POSITION : 'center';
}

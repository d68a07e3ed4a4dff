import type {Asset} from '@/domain/asset';
import type {ImageEdit} from '@/domain/editor/imageEdit';
import type {Size} from '@/domain/geometry';

/** Each method rejects if the image cannot be decoded, or after a timeout. */
export type ImageEditor = {
  /**
   * The pixel dimensions with the EXIF orientation applied, also where the
   * listed ones are 0 or wrong. Over `MAX_PIXEL_COUNT` they may be too small,
   * but stay over that limit.
   */
  measureImage: (asset: Asset) => Promise<Size>;
  /** Writes the edited copy to a temporary file and resolves to its URI. */
  renderEdit: (asset: Asset, edit: ImageEdit) => Promise<string>;
};

import type {Asset} from '@/domain/asset';
import {type AssetDetail, createAssetDetail} from '@/domain/exif/assetDetail';
import {type OriginalRead, useOriginalRead} from '@/hooks/useOriginalRead';
import {useServices} from '@/hooks/useServices';

/** Scrubbing past an asset must not start a download: none can be cancelled. */
const START_DELAY_MS = 150;

const EMPTY_DETAIL = createAssetDetail({}, null);

/** `detail` is empty until `read` is complete. */
export function useAssetDetail(asset: Asset): {
  detail: AssetDetail;
  read: OriginalRead<AssetDetail>;
  retryRead: () => void;
} {
  const {assetReader} = useServices();

  async function readDetail(): Promise<AssetDetail> {
    const [rawExif, fileSizeBytes] = await Promise.all([
      asset.mediaType === 'video' ? {} : assetReader.getExif(asset.id),
      assetReader.getFileSize(asset.id),
    ]);
    return createAssetDetail(rawExif, fileSizeBytes);
  }

  const {read, retryRead} = useOriginalRead(asset, readDetail, START_DELAY_MS);
  const detail = read.status === 'complete' ? read.value : EMPTY_DETAIL;
  return {detail, read, retryRead};
}

import {compact} from 'es-toolkit/array';
import ImageIcon from 'lucide-react-native/icons/image';
import Video from 'lucide-react-native/icons/video';
import type {ReactNode} from 'react';

import {ListGroup} from '@/components/common/ListGroup';
import {ListRow} from '@/components/common/ListRow';
import {CameraRow} from '@/components/info/CameraRow';
import {CameraSkeleton} from '@/components/info/CameraSkeleton';
import {DetailFailureRow} from '@/components/info/DetailFailureRow';
import {ExposureRow} from '@/components/info/ExposureRow';
import type {Asset} from '@/domain/asset';
import type {AssetDetail} from '@/domain/exif/assetDetail';
import {useLocale} from '@/hooks/useLocale';
import type {OriginalRead} from '@/hooks/useOriginalRead';
import {formatExposureSettings, formatFileSummary} from '@/utils/detailFormat';

type DetailCardProps = {
  asset: Asset;
  detail: AssetDetail;
  read: OriginalRead<AssetDetail>;
  onRetry: () => void;
};

/** The camera, exposure and file rows. A row without a value is left out. */
export function DetailCard({
  asset,
  detail,
  read,
  onRetry,
}: DetailCardProps): ReactNode {
  const locale = useLocale();
  const isVideo = asset.mediaType === 'video';
  const isPending = read.status === 'loading' || read.status === 'downloading';
  const hasEquipment = detail.cameraName !== null || detail.lensName !== null;
  const settings = formatExposureSettings(detail, locale);
  const summary = formatFileSummary(asset, detail, locale);
  const fileTexts = compact([
    summary.dimensions,
    summary.megapixels,
    summary.duration,
    summary.fileSize,
  ]);

  return (
    <ListGroup>
      {isPending && !isVideo && !asset.isScreenshot && <CameraSkeleton />}
      {read.status === 'failed' && (
        <DetailFailureRow failure={read.failure} onRetry={onRetry} />
      )}
      {hasEquipment && <CameraRow detail={detail} />}
      {settings.length > 0 && <ExposureRow settings={settings} />}
      {fileTexts.length > 0 && (
        <ListRow
          icon={isVideo ? Video : ImageIcon}
          label={fileTexts[0]}
          value={fileTexts.slice(1).join(' · ') || undefined}
        />
      )}
    </ListGroup>
  );
}

import type {WidgetSnapshot} from '@/domain/widget/widgetSnapshot';

export type ThumbnailRequest = {
  assetId: string;
  filename: string;
  maxSizePx: number;
};

/** The app group container, which the widget extension reads. */
export type WidgetStorage = {
  listThumbnailFilenames: () => string[];
  /** Saves a JPEG of a photo or of a video's poster. Rejects if the file exists. */
  writeThumbnail: (request: ThumbnailRequest) => Promise<void>;
  deleteThumbnail: (filename: string) => void;
  /** Also asks the system to reload the widget. */
  writeSnapshot: (snapshot: WidgetSnapshot) => void;
};

import type {Asset} from '@/domain/asset';
import {getDayKey, MS_PER_MINUTE} from '@/domain/dayKey';
import type {
  BackgroundKind,
  CaptionKind,
  DisplayOrder,
} from '@/domain/lock/displayOptions';
import type {DisplaySchedule} from '@/domain/lock/displaySchedule';
import {getFilenameStem} from '@/domain/lock/filenameStem';
import type {LockMode} from '@/domain/lock/lockSession';
import {formatDay, formatTimeOfDay} from '@/utils/dateFormat';

export const LOCK_MODE_LABELS: Record<LockMode, string> = {
  kiosk: 'Kiosk',
  exhibition: 'Exhibition',
};

export const CAPTION_KIND_LABELS: Record<CaptionKind, string> = {
  off: 'Off',
  filename: 'File name',
  date: 'Date',
};

export const DISPLAY_ORDER_LABELS: Record<DisplayOrder, string> = {
  newest: 'Newest first',
  oldest: 'Oldest first',
  filename: 'File name',
};

export const BACKGROUND_KIND_LABELS: Record<BackgroundKind, string> = {
  black: 'Black',
  blurred: 'Blurred photo',
};

/** Empty if captions are off or the asset has no file name. */
export function formatCaption(
  asset: Asset,
  captionKind: CaptionKind,
  locale: string,
): string {
  switch (captionKind) {
    case 'off':
      return '';
    case 'filename':
      return getFilenameStem(asset.filename);
    case 'date':
      return formatDay(getDayKey(asset.timeMs), 'long', locale);
  }
}

/** `minute` counts from midnight. A no-break space keeps "6:00 PM" on one line. */
export function formatScheduleMinute(minute: number, locale: string): string {
  return formatTimeOfDay(minute * MS_PER_MINUTE, locale).replace(
    / /g,
    '\u00a0',
  );
}

export function formatSchedule(
  {startMinute, endMinute}: DisplaySchedule,
  locale: string,
): string {
  return startMinute === endMinute
    ? 'All day'
    : `${formatScheduleMinute(startMinute, locale)} – ${formatScheduleMinute(endMinute, locale)}`;
}

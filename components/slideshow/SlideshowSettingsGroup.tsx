import type {ReactNode} from 'react';

export function SlideshowSettingsGroup(): ReactNode {
  return null;
}

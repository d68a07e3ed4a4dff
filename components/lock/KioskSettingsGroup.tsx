import type {ReactNode} from 'react';

export function KioskSettingsGroup(): ReactNode {
  return null;
}

import type {ReactNode} from 'react';

export function ExhibitionSettingsGroup(): ReactNode {
  return null;
}

import type {ReactNode} from 'react';

export function DisplayCard(): ReactNode {
  return null;
}

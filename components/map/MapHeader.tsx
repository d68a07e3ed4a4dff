import type {ReactNode} from 'react';

import {ScreenHeader} from '@/components/common/ScreenHeader';
import {LimitedAccessBanner} from '@/components/permission/LimitedAccessBanner';

/** The header of the states that have no located asset. */
export function MapHeader(): ReactNode {
  return (
    <>
      <ScreenHeader title="Map" />
      <LimitedAccessBanner />
    </>
  );
}

import {type ReactNode, useState} from 'react';

import {TouchBlocker} from '@/components/common/TouchBlocker';
import {useTimeout} from '@/hooks/useTimeout';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Blocks the second tap of a double tap whose first tap mounted it. */
export function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);
  useTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);

  return isActive && <TouchBlocker />;
}

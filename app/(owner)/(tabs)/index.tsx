import type {ReactNode} from 'react';

import {CalendarScreen} from '@/components/calendar/CalendarScreen';

export default function CalendarRoute(): ReactNode {
  return <CalendarScreen />;
}

import {type ReactNode, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

import {AppText} from '@/components/common/AppText';

/**
 * Its height never decreases while it is mounted. A line break resizes the map,
 * which can change the count in `title` and remove that line break again.
 */
export function SummaryTitle({title}: {title: string}): ReactNode {
  const [minHeight, setMinHeight] = useState(0);

  function retainHeight({nativeEvent}: LayoutChangeEvent): void {
    setMinHeight(Math.floor(nativeEvent.layout.height));
  }

  return (
    <AppText variant="subheading" onLayout={retainHeight} style={{minHeight}}>
      {title}
    </AppText>
  );
}

import {isEqual} from 'es-toolkit/predicate';
import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

import type {Size} from '@/domain/geometry';

/** `size` is null until the first layout and is kept while a view is hidden. */
export function useLayoutSize(): {
  size: Size | null;
  onLayout: (event: LayoutChangeEvent) => void;
} {
  const [size, setSize] = useState<Size | null>(null);

  function onLayout(event: LayoutChangeEvent): void {
    const {width, height} = event.nativeEvent.layout;
    if (width > 0) {
      const nextSize = {width, height};
      setSize(current => (isEqual(current, nextSize) ? current : nextSize));
    }
  }

  return {size, onLayout};
}

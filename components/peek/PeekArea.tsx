import type {ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import type {Asset} from '@/domain/asset';
import type {Point} from '@/domain/geometry';

export type PeekTarget = {
  /** Newest first. The pop-up shows at most the first four. */
  assets: readonly Asset[];
  title: string;
  subtitle: string;
  /** Called when the user presses further. */
  onOpen: () => void;
};

type PeekAreaProps = {
  /** `point` is relative to the area. Null means nothing to peek at there. */
  getTarget: (point: Point) => PeekTarget | null;
  isEnabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Pressables inside must be `PeekPressable`s. */
  children: ReactNode;
};

export function PeekArea({style, children}: PeekAreaProps): ReactNode {
  return <View style={style}>{children}</View>;
}

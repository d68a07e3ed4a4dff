import {memo, type ReactNode} from 'react';
import {View} from 'react-native';

type DeferredContentProps = {isDeferred: boolean; children: ReactNode};

const DeferredContent = memo(
  function DeferredContent({children}: DeferredContentProps): ReactNode {
    return children;
  },
  (_previousProps, nextProps) => nextProps.isDeferred,
);

/** Takes `height` at once, but keeps its previous content while `isDeferred`. */
export function DeferredRow({
  height,
  ...contentProps
}: DeferredContentProps & {height: number}): ReactNode {
  return (
    <View style={{height}}>
      <DeferredContent {...contentProps} />
    </View>
  );
}

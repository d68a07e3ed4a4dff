import {createContext, memo, type ReactNode, use} from 'react';
import {View} from 'react-native';

/** A context, because a prop would make FlashList render every row again. */
export const RowDeferralContext = createContext(false);

type DeferredContentProps = {isDeferred: boolean; children: ReactNode};

const DeferredContent = memo(
  function DeferredContent({children}: DeferredContentProps): ReactNode {
    return children;
  },
  (_previousProps, nextProps) => nextProps.isDeferred,
);

type DeferredRowProps = {height: number; children: ReactNode};

/** Takes `height` at once, but keeps its content while rows are deferred. */
export function DeferredRow({height, children}: DeferredRowProps): ReactNode {
  const isDeferred = use(RowDeferralContext);

  return (
    <View style={{height}}>
      <DeferredContent isDeferred={isDeferred}>{children}</DeferredContent>
    </View>
  );
}

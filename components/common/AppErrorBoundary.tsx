import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';

import {EmptyState} from '@/components/common/EmptyState';
import {Screen} from '@/components/common/Screen';
import {useServices} from '@/hooks/useServices';

function RenderErrorScreen({resetErrorBoundary}: FallbackProps): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        message="Vitrine couldn't show this screen. Your photos are safe."
        action={{label: 'Try again', onPress: resetErrorBoundary}}
      />
    </Screen>
  );
}

export function AppErrorBoundary({children}: {children: ReactNode}): ReactNode {
  const {logger} = useServices();

  return (
    <ErrorBoundary
      FallbackComponent={RenderErrorScreen}
      onError={error => logger.logError('Failed to render a screen', error)}
    >
      {children}
    </ErrorBoundary>
  );
}

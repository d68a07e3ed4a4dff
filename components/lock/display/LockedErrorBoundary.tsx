import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {type ReactNode, useEffect} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';

import {EmptyState} from '@/components/common/EmptyState';
import {useServices} from '@/hooks/useServices';
import {useStores} from '@/hooks/useStores';

const RETRY_DELAY_MS = 5_000;

function LockedErrorState({resetErrorBoundary}: FallbackProps): ReactNode {
  useEffect(() => {
    const intervalId = setInterval(resetErrorBoundary, RETRY_DELAY_MS);
    return () => clearInterval(intervalId);
  }, [resetErrorBoundary]);

  return (
    <EmptyState
      icon={TriangleAlert}
      title="Couldn't show this item"
      message="The display will continue in a moment."
    />
  );
}

/**
 * An uncaught render error would restart the app and so end the lock. The
 * display is unattended, so it retries by itself, on the next asset.
 */
export function LockedErrorBoundary({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const {logger} = useServices();
  const {lockedAssetsStore} = useStores();

  function skipAsset(): void {
    const {assets, assetIndex, setAssetIndex} = lockedAssetsStore.getState();
    setAssetIndex(assetIndex + 1 < assets.length ? assetIndex + 1 : 0);
  }

  return (
    <ErrorBoundary
      FallbackComponent={LockedErrorState}
      onError={error =>
        logger.logError('Failed to render the locked display', error)
      }
      onReset={skipAsset}
    >
      {children}
    </ErrorBoundary>
  );
}

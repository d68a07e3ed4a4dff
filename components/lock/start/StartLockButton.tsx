import {delay} from 'es-toolkit/promise';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactNode} from 'react';

import {Button} from '@/components/common/Button';
import type {LockMode} from '@/domain/lock/lockSession';
import {useLockScope} from '@/hooks/lock/useLockScope';
import {
  isStartDisabled,
  useLockScopeStatus,
} from '@/hooks/lock/useLockScopeStatus';
import {useAsyncAction} from '@/hooks/useAsyncAction';
import {useStores} from '@/hooks/useStores';
import {LOCK_MODE_LABELS} from '@/utils/lockLabels';

type StartLockButtonProps = {
  mode: LockMode;
  selectedIds?: ReadonlySet<string>;
};

export function StartLockButton({
  mode,
  selectedIds,
}: StartLockButtonProps): ReactNode {
  const {albumStore, libraryStore, lockSessionStore, toastStore} = useStores();
  const scope = useLockScope(mode, selectedIds);
  const status = useLockScopeStatus(scope);
  const {runAction: startLock, isPending} = useAsyncAction(async () => {
    // Lets the spinner render before a large set is sorted by file name.
    await delay(0);
    // A toast would otherwise be shown again after the unlock.
    toastStore.getState().dismissToast();
    lockSessionStore.getState().startLock(mode, scope);
  }, `Couldn't start ${LOCK_MODE_LABELS[mode]}`);

  function reloadScope(): void {
    void libraryStore.getState().reloadAssets();
    void albumStore.getState().refreshAlbums();
  }

  if (status === 'error') {
    return <Button label="Retry" size="large" onPress={reloadScope} />;
  }

  return (
    <Button
      label="Start"
      icon={Lock}
      size="large"
      isDisabled={isStartDisabled(status)}
      isPending={isPending || status === 'loading'}
      onPress={startLock}
    />
  );
}

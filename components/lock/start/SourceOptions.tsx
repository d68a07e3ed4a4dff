import Eye from 'lucide-react-native/icons/eye';
import Images from 'lucide-react-native/icons/images';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactNode} from 'react';
import {useStore} from 'zustand';

import {ListGroup} from '@/components/common/ListGroup';
import {OptionRow} from '@/components/common/OptionRow';
import {AlbumSourceOptions} from '@/components/lock/start/AlbumSourceOptions';
import type {LockSource} from '@/domain/lock/lockSource';
import {useLockScopeTitle} from '@/hooks/lock/useLockScopeTitle';
import {useLockSettings} from '@/hooks/lock/useLockSettings';
import {useStores} from '@/hooks/useStores';

/** Changes the source setting of both lock modes. */
export function SourceOptions({
  onSelected,
}: {
  onSelected?: () => void;
}): ReactNode {
  const {scopeStore} = useStores();
  const {settings, updateSettings} = useLockSettings();
  const {source} = settings;
  const currentScope = useStore(scopeStore, state => state.currentScope);
  const currentScopeTitle = useLockScopeTitle(currentScope);

  function selectSource(nextSource: LockSource): void {
    updateSettings({source: nextSource});
    onSelected?.();
  }

  return (
    <>
      <ListGroup>
        <OptionRow
          label="Automatic"
          description="Kiosk shows the current set, Exhibition the whole library"
          icon={Sparkles}
          isSelected={source.kind === 'unset'}
          onSelect={() => selectSource({kind: 'unset'})}
        />
        <OptionRow
          label="Current set"
          description={`Last opened: ${currentScopeTitle}`}
          icon={Eye}
          isSelected={source.kind === 'currentScope'}
          onSelect={() => selectSource({kind: 'currentScope'})}
        />
        <OptionRow
          label="Whole library"
          description="Every photo and video"
          icon={Images}
          isSelected={source.kind === 'library'}
          onSelect={() => selectSource({kind: 'library'})}
        />
      </ListGroup>
      <AlbumSourceOptions
        selectedAlbumId={source.kind === 'album' ? source.albumId : null}
        onSelect={albumId => selectSource({kind: 'album', albumId})}
      />
    </>
  );
}

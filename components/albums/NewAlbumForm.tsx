import {type ReactNode, useState} from 'react';

import {Button} from '@/components/common/Button';
import {TextField} from '@/components/common/TextField';
import {
  type Album,
  type AlbumTitleError,
  validateNewAlbumTitle,
} from '@/domain/album';
import {useAsyncAction} from '@/hooks/useAsyncAction';
import {useServices} from '@/hooks/useServices';
import {useStores} from '@/hooks/useStores';

const ERROR_MESSAGES: Record<AlbumTitleError, string> = {
  empty: 'Enter a name.',
  tooLong: 'This name is too long.',
  invalidCharacter:
    'A name can\'t start with a dot or contain " * / : < > ? \\ |',
  reserved: 'This device keeps that name for its screenshots.',
  duplicate: 'You already have an album with this name.',
};

export function NewAlbumForm({
  onCreated,
}: {
  onCreated: (album: Album) => void;
}): ReactNode {
  const {albumLibrary} = useServices();
  const {albumStore} = useStores();
  const [title, setTitle] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const creation = useAsyncAction(async () => {
    const {albums, createAlbum} = albumStore.getState();
    const titleError = validateNewAlbumTitle(title, albums, albumLibrary);
    if (titleError) {
      setErrorMessage(ERROR_MESSAGES[titleError]);
    } else {
      onCreated(await createAlbum(title));
    }
  }, "Couldn't create album");

  function changeTitle(nextTitle: string): void {
    setTitle(nextTitle);
    setErrorMessage(null);
  }

  return (
    <>
      <TextField
        label="Album name"
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        value={title}
        onChangeText={changeTitle}
        onSubmitEditing={() => creation.runAction()}
        errorMessage={errorMessage}
      />
      <Button
        label="Create album"
        size="large"
        isPending={creation.isPending}
        onPress={creation.runAction}
      />
    </>
  );
}

import {resolveLockScope} from '@/domain/lock/lockSource';

const currentScope = {kind: 'latest', mediaFilter: 'videos'};
const libraryScope = {kind: 'library', mediaFilter: 'all'};
const albumScope = {kind: 'album', albumId: 'shop', mediaFilter: 'all'};

it.each([
  [{kind: 'unset'}, 'kiosk', currentScope],
  [{kind: 'unset'}, 'exhibition', libraryScope],
  [{kind: 'library'}, 'kiosk', libraryScope],
  [{kind: 'currentScope'}, 'exhibition', currentScope],
  [{kind: 'album', albumId: 'shop'}, 'kiosk', albumScope],
  [{kind: 'album', albumId: 'shop'}, 'exhibition', albumScope],
])('resolves source=%j in mode=%s to %j', (source, mode, expectedScope) => {
  expect(resolveLockScope(source, mode, currentScope)).toEqual(expectedScope);
});

import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderX from 'lucide-react-native/icons/folder-x';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type {ReactNode} from 'react';

import {Button} from '@/components/common/Button';
import {FormScreen} from '@/components/common/FormScreen';
import {ListGroup} from '@/components/common/ListGroup';
import {ListRow} from '@/components/common/ListRow';
import {Notice} from '@/components/common/Notice';
import {ButtonRow} from '@/components/import/ButtonRow';
import {CopyInstructions} from '@/components/import/CopyInstructions';
import {ImportButton} from '@/components/import/ImportButton';
import {ImportListingView} from '@/components/import/ImportListingView';
import type {ImportPlan} from '@/domain/import/importPlan';
import type {DirectoryRefusal} from '@/domain/import/pickedDirectory';
import {useImportDirectory} from '@/hooks/import/useImportDirectory';
import {useImportListing} from '@/hooks/import/useImportListing';
import {usePhotoAccess} from '@/hooks/usePhotoAccess';
import {useServices} from '@/hooks/useServices';
import {hasAlbumAccess} from '@/services/albumLibrary';

const REFUSAL_MESSAGES: Record<DirectoryRefusal, string> = {
  storageRoot:
    'That is all of your storage, camera roll included. Choose a folder that holds only the files to import.',
  mediaDirectory:
    'DCIM, Pictures and Movies already hold your library. Choose a folder outside them.',
  unknownLocation:
    "Choose a folder in this device's internal storage, or on an SD card or USB drive.",
};

export function ImportListingScreen({
  onImport,
}: {
  onImport: (plan: ImportPlan) => void;
}): ReactNode {
  const {albumLibrary} = useServices();
  const {permissionStatus, openSystemSettings} = usePhotoAccess();
  const {directoryUri, pickedPath, refusal, pickDirectory} =
    useImportDirectory();
  const {listing, reloadListing} = useImportListing(directoryUri);
  const hasAccess = hasAlbumAccess(albumLibrary, permissionStatus);
  const hasMediaFiles =
    listing.status === 'complete' && listing.plan.mediaFileCount > 0;
  const refusalNotice = refusal && (
    <Notice
      icon={FolderX}
      title="Can't use that folder"
      message={REFUSAL_MESSAGES[refusal]}
    />
  );

  if (directoryUri === null) {
    return (
      <FormScreen
        title="Read In"
        footer={
          <Button label="Choose folder" size="large" onPress={pickDirectory} />
        }
      >
        {refusalNotice}
        <CopyInstructions />
      </FormScreen>
    );
  }

  const footer = hasAccess ? (
    <ButtonRow>
      <Button
        label="Check again"
        variant={hasMediaFiles ? 'tinted' : 'primary'}
        size="large"
        isDisabled={listing.status === 'loading'}
        onPress={() => void reloadListing(directoryUri)}
      />
      {hasMediaFiles && (
        <ImportButton
          fileCount={listing.plan.mediaFileCount}
          pickedPath={pickedPath}
          onImport={() => onImport(listing.plan)}
        />
      )}
    </ButtonRow>
  ) : (
    <Button label="Open Settings" size="large" onPress={openSystemSettings} />
  );

  return (
    <FormScreen title="Read In" footer={footer}>
      {refusalNotice}
      {!hasAccess && (
        <Notice
          icon={LockKeyhole}
          title="Read In needs full photo access"
          message="With limited access, Vitrine can't create albums or check what it has already imported."
        />
      )}
      {pickedPath !== null && (
        <ListGroup>
          <ListRow
            icon={FolderOpen}
            label="Change folder"
            description={pickedPath}
            onPress={pickDirectory}
          />
        </ListGroup>
      )}
      <ImportListingView listing={listing} />
    </FormScreen>
  );
}

import Files from 'lucide-react-native/icons/files';
import FolderTree from 'lucide-react-native/icons/folder-tree';
import FolderX from 'lucide-react-native/icons/folder-x';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {EmptyState} from '@/components/common/EmptyState';
import {Skeleton} from '@/components/common/Skeleton';
import {CopyInstructions} from '@/components/import/CopyInstructions';
import {ImportPlanView} from '@/components/import/ImportPlanView';
import {SkippedFileList} from '@/components/import/SkippedFileList';
import {RADIUS, SPACING} from '@/constants/theme';
import {
  MAX_IMPORT_DEPTH,
  MAX_IMPORT_FILE_COUNT,
} from '@/domain/import/directoryScan';
import {useLocale} from '@/hooks/useLocale';
import type {ImportListing} from '@/store/import/importListingStore';
import {formatCount} from '@/utils/numberFormat';

export function ImportListingView({
  listing,
}: {
  listing: ImportListing;
}): ReactNode {
  const locale = useLocale();

  switch (listing.status) {
    case 'loading':
      return (
        <View accessible role="progressbar" aria-label="Reading the folder">
          <Skeleton style={styles.statusCard} />
          <Skeleton style={styles.groupTitle} />
          <Skeleton style={styles.group} />
        </View>
      );
    case 'error':
      return (
        <EmptyState
          icon={FolderX}
          title="Couldn't read the folder"
          message="It may have moved, or a copy may still be running. Nothing in it has changed."
        />
      );
    case 'refused':
      return listing.exceededLimit === 'fileCount' ? (
        <EmptyState
          icon={Files}
          title="Too many files"
          message={`Read In takes up to ${formatCount(MAX_IMPORT_FILE_COUNT, 'file', locale)} at a time. Move some out of the folder and check again.`}
        />
      ) : (
        <EmptyState
          icon={FolderTree}
          title="Too many nested folders"
          message={`Read In looks up to ${MAX_IMPORT_DEPTH} folders deep. Move the deepest ones further up and check again.`}
        />
      );
    case 'complete':
      return listing.plan.mediaFileCount > 0 ? (
        <ImportPlanView plan={listing.plan} />
      ) : (
        <>
          <CopyInstructions />
          <SkippedFileList
            title="Other files"
            files={listing.plan.skippedFiles}
          />
        </>
      );
  }
}

const styles = StyleSheet.create({
  statusCard: {height: 228, borderRadius: RADIUS.sheet},
  groupTitle: {
    width: 64,
    height: 13,
    marginTop: SPACING.lg,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.thumbnail,
  },
  group: {height: 140, borderRadius: RADIUS.card},
});

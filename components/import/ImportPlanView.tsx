import Folder from 'lucide-react-native/icons/folder';
import FolderInput from 'lucide-react-native/icons/folder-input';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {ListRow} from '@/components/common/ListRow';
import {CountTiles} from '@/components/import/CountTiles';
import {FileThumbnail} from '@/components/import/FileThumbnail';
import {PagedListGroup} from '@/components/import/PagedListGroup';
import {SkippedFileList} from '@/components/import/SkippedFileList';
import {StatusCard} from '@/components/import/StatusCard';
import {ThumbnailStrip} from '@/components/import/ThumbnailStrip';
import {RADIUS} from '@/constants/theme';
import type {ImportPlan} from '@/domain/import/importPlan';
import {useDirectoryLabel} from '@/hooks/import/useDirectoryLabel';
import {useLocale} from '@/hooks/useLocale';
import {formatCount} from '@/utils/numberFormat';

export function ImportPlanView({plan}: {plan: ImportPlan}): ReactNode {
  const locale = useLocale();
  const directoryLabel = useDirectoryLabel();
  const {groups, mediaFileCount, skippedFiles} = plan;
  const fileCount = mediaFileCount + skippedFiles.length;
  const rootFiles = groups.find(group => group.albumTitle === null)?.files;
  const albumGroups = groups.flatMap(({albumTitle, files}) =>
    albumTitle === null ? [] : {albumTitle, files},
  );

  return (
    <>
      <StatusCard
        icon={FolderInput}
        title={`${formatCount(fileCount, 'file', locale)} found`}
        message={`Imported files leave ${directoryLabel}`}
      >
        <CountTiles
          tiles={[
            {label: 'To import', count: mediaFileCount},
            {label: 'To skip', count: skippedFiles.length},
            {
              label: albumGroups.length === 1 ? 'Album' : 'Albums',
              count: albumGroups.length,
            },
          ]}
        />
      </StatusCard>
      <PagedListGroup
        title="Folders"
        footnote="Each folder becomes an album, or adds to the album that already has its name."
        rows={albumGroups}
        renderRow={({albumTitle, files}) => (
          <View key={albumTitle}>
            <ListRow
              icon={Folder}
              label={albumTitle}
              value={formatCount(files.length, 'item', locale)}
            />
            <ThumbnailStrip
              sources={files}
              renderImage={file => <FileThumbnail file={file} />}
            />
          </View>
        )}
      />
      <PagedListGroup
        title="Files"
        footnote="Files outside a folder go into your library without an album."
        rows={rootFiles ?? []}
        renderRow={file => (
          <ListRow
            key={file.path}
            label={file.name}
            leading={
              <View style={styles.thumbnail}>
                <FileThumbnail file={file} />
              </View>
            }
          />
        )}
      />
      <SkippedFileList title="To skip" files={skippedFiles} />
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.cell,
    overflow: 'hidden',
  },
});

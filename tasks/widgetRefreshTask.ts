import {BackgroundTaskResult, registerTaskAsync} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';

import {type Asset, normalizeAsset} from '@/domain/asset';
import {sortAssets} from '@/domain/assetOrder';
import {selectWidgetAssets} from '@/domain/widget/widgetAssets';
import {hasPhotoAccess} from '@/services/photoPermission';
import type {Services} from '@/services/services';

type TaskServices = Pick<
  Services,
  'photoLibrary' | 'photoPermission' | 'widgetPublisher' | 'logger'
>;

const TASK_NAME = 'widget-refresh';
/** An installed app keeps the interval of its first registration. */
const MIN_INTERVAL_MINUTES = 30;

async function listWidgetAssets({
  photoLibrary,
  photoPermission,
}: TaskServices): Promise<readonly Asset[]> {
  if (!hasPhotoAccess(await photoPermission.getStatus())) {
    return [];
  }
  // Future-dated assets could fill the shorter page of `listNewestAssets`.
  const page = await photoLibrary.listAssetPage(null);
  const assets = sortAssets(page.assets.map(normalizeAsset));
  return selectWidgetAssets(assets, Date.now());
}

/**
 * Call this at the entry file's module scope: a background launch mounts no
 * component, and expo-task-manager unregisters a task that it finds undefined.
 */
export function registerWidgetRefreshTask(services: TaskServices): void {
  const {widgetPublisher, logger} = services;
  if (!widgetPublisher) {
    return;
  }

  defineTask(TASK_NAME, async () => {
    try {
      await widgetPublisher.publishAssets(await listWidgetAssets(services));
      return BackgroundTaskResult.Success;
    } catch (error) {
      logger.logError(`Failed to run taskName=${TASK_NAME}`, error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, {minimumInterval: MIN_INTERVAL_MINUTES}).catch(
    (error: unknown) =>
      logger.logError(`Failed to register taskName=${TASK_NAME}`, error),
  );
}

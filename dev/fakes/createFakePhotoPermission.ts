import type {FakeDevice} from '@/dev/fakes/fakeDevice';
import type {
  PermissionStatus,
  PhotoPermission,
} from '@/services/photoPermission';

const STATUS_BY_CHOICE: Record<string, PermissionStatus> = {
  'Allow Full Access': 'granted',
  'Limit Access': 'limited',
  "Don't Allow": 'denied',
};

export function createFakePhotoPermission(device: FakeDevice): PhotoPermission {
  const {state, mediaStore} = device;

  async function promptForStatus(
    title: string,
    message: string,
  ): Promise<void> {
    const choice = await device.showPrompt({
      title,
      message,
      choices: Object.keys(STATUS_BY_CHOICE),
    });
    state.setState({permissionStatus: STATUS_BY_CHOICE[choice]});
  }

  async function promptForSelection(): Promise<void> {
    const assetIds = mediaStore.listRecords().map(record => record.id);
    const selectedIds = assetIds.filter(mediaStore.isInLimitedSelection);
    const choice = await device.showPrompt({
      title: 'Select Photos',
      message: `Vitrine can see ${selectedIds.length} of ${assetIds.length}.`,
      choices: ['Add 2 Photos', 'Remove 1 Photo', 'Cancel'],
    });
    if (choice === 'Add 2 Photos') {
      const unselectedIds = assetIds.filter(
        assetId => !mediaStore.isInLimitedSelection(assetId),
      );
      mediaStore.changeLimitedSelection(unselectedIds.slice(0, 2), []);
    } else if (choice === 'Remove 1 Photo') {
      mediaStore.changeLimitedSelection([], selectedIds.slice(0, 1));
    }
  }

  return {
    getStatus: async () => {
      await device.beginCall('getStatus');
      return state.getState().permissionStatus;
    },
    requestAccess: async () => {
      await device.beginCall('requestAccess');
      if (state.getState().permissionStatus === 'undetermined') {
        await promptForStatus(
          '“Vitrine” would like to access your Photo Library',
          'Vitrine shows your photos by day and by place.',
        );
      }
      return state.getState().permissionStatus;
    },
    presentSelectionPicker: async () => {
      await device.beginCall('presentSelectionPicker');
      const selection = promptForSelection();
      if (device.info.platform === 'android') {
        await selection;
      }
    },
    openSystemSettings: async () => {
      state.setState({isForeground: false});
      await promptForStatus('System Settings', 'Photo access for Vitrine');
      state.setState({isForeground: true});
    },
  };
}

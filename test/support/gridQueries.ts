import {fireEvent, screen} from 'expo-router/testing-library';

/** Sorted, because recycling changes the order of the mounted rows. */
export function listThumbnailIds() {
  return screen
    .queryAllByTestId(/^thumbnail-/)
    .map(thumbnail => thumbnail.props.testID.replace('thumbnail-', ''))
    .sort();
}

export async function pressThumbnail(assetId) {
  await fireEvent.press(screen.getByTestId(`thumbnail-${assetId}`));
}

/** The sticky header is mounted twice. */
export async function pressDayButton(name) {
  await fireEvent.press(screen.getAllByRole('button', {name})[0]);
}

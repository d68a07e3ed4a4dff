import {fireEvent, render, screen} from '@testing-library/react-native';

import {CoverImage} from '@/components/common/CoverImage';
import {createAsset} from '@/test/support/createAsset';

function getImages() {
  return screen.container.queryAll(element => 'recyclingKey' in element.props);
}

describe('CoverImage', () => {
  it('keeps its thumbnail until the full image is displayed', async () => {
    await render(<CoverImage asset={createAsset({id: 'A'})} />);
    const [thumbnail, fullImage] = getImages();

    await fireEvent(fullImage, 'display');

    expect(thumbnail).not.toBeOnTheScreen();
  });

  it('shows a thumbnail again when it is recycled', async () => {
    await render(<CoverImage asset={createAsset({id: 'A'})} />);
    await fireEvent(getImages()[1], 'display');

    await screen.rerender(<CoverImage asset={createAsset({id: 'B'})} />);

    expect(getImages()).toHaveLength(2);
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, Image } from 'react-native';

import { renderAuctionDetail } from '../../support/auctionDetail';
import {
  disconnectNetwork,
  reconnectNetwork,
} from '../../support/connectivity';
import { buildAuction } from '../../support/factories/auctions';
import { buildMedia, buildVehicle } from '../../support/factories/vehicles';
import { pressButton, pressTab } from '../../support/userActions';

const PHOTOS = ['side', 'tank', 'rear'].map(id =>
  buildMedia({ id, url: `/${id}.jpg`, thumbUrl: `/${id}-thumb.jpg` }),
);
const VIDEO = buildMedia({
  id: 'video',
  kind: 'video',
  durationSec: 20,
  url: '/video.mp4',
});
const AUCTION = buildAuction({
  vehicle: buildVehicle({
    media: [...PHOTOS, VIDEO],
    inspection: {
      parts: [{ part: 'body', grade: 'poor', note: 'Dent', mediaId: 'tank' }],
    },
  }),
});

function getImageFileNames(): string[] {
  return screen
    .UNSAFE_getAllByType(Image)
    .map(image => image.props.source.uri.split('/').at(-1));
}

describe('carousel', () => {
  it('loads only the thumbnails of the first two pages', async () => {
    await renderAuctionDetail(AUCTION);

    expect(getImageFileNames()).toEqual(['side-thumb.jpg', 'tank-thumb.jpg']);
  });

  it('shows the position after a swipe', async () => {
    await renderAuctionDetail(AUCTION);

    fireEvent.scroll(screen.getByTestId('media-pager'), {
      nativeEvent: { contentOffset: { x: Dimensions.get('window').width } },
    });

    expect(screen.getByText('2 / 4')).toBeOnTheScreen();
  });

  it('shows a placeholder for a photo that fails to load', async () => {
    await renderAuctionDetail();

    fireEvent(screen.UNSAFE_getByType(Image), 'error');

    expect(screen.getByText('This photo did not load')).toBeOnTheScreen();
  });

  it('loads a failed photo again after a reconnection', async () => {
    const context = await renderAuctionDetail();
    await disconnectNetwork(context);
    fireEvent(screen.UNSAFE_getByType(Image), 'error');

    await reconnectNetwork(context);

    expect(screen.queryByText('This photo did not load')).not.toBeOnTheScreen();
  });

  it('shows a placeholder for a vehicle without media', async () => {
    await renderAuctionDetail(
      buildAuction({ vehicle: buildVehicle({ media: [] }) }),
    );

    expect(screen.getByText('No photos')).toBeOnTheScreen();
  });
});

describe('viewer', () => {
  it('loads only the opened photo at full size', async () => {
    await renderAuctionDetail(AUCTION);

    await pressButton('See photo: Body');

    expect(getImageFileNames().filter(name => !name.includes('thumb'))).toEqual(
      ['tank.jpg'],
    );
  });

  it('plays the video that was tapped in the carousel', async () => {
    await renderAuctionDetail(AUCTION);

    await pressButton('Watch video');

    expect(screen.getByTestId('video-player')).toBeOnTheScreen();
  });

  it('does not play a video that is only paged to', async () => {
    await renderAuctionDetail(AUCTION);
    await pressButton('Open photo 1 of 4');

    await pressTab('Video 4 of 4');

    expect(screen.queryByTestId('video-player')).not.toBeOnTheScreen();
  });

  it('stops a video when another item is selected', async () => {
    await renderAuctionDetail(AUCTION);
    await pressButton('Watch video');

    await pressTab('Photo 3 of 4');

    expect(screen.queryByTestId('video-player')).not.toBeOnTheScreen();
  });

  it('shows a placeholder for a video that fails to play', async () => {
    await renderAuctionDetail(AUCTION);
    await pressButton('Watch video');

    fireEvent(screen.getByTestId('video-player'), 'error');

    expect(screen.getByText('This video did not play')).toBeOnTheScreen();
  });
});

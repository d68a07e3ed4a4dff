import type {AssetRecord} from '@/dev/library/assetRecord';
import {
  createAssetRecord,
  getSamplePhoto,
  type SamplePhoto,
} from '@/dev/library/samplePhotos';
import type {Coordinate} from '@/domain/coordinate';
import {MS_PER_MINUTE} from '@/domain/dayKey';

export const HOME_LOCATION: Coordinate = {latitude: 48.137, longitude: 11.575};

/** Years ago, further days ago, and that day's photos, newest first. */
const CAPTURE_DAYS: [number, number, string][] = [
  [0, 0, 'kingfisher dandelions-sunset otters blue-flowers forest-stream'],
  [0, 1, 'red-hibiscus bee-red-blossom swans-cygnets'],
  [
    0,
    2,
    'spiral-staircase fig-red-bowl angular-roof dogs-balcony hilltop-sunset train-ticket',
  ],
  [0, 4, 'red-panda alpaca cheetah'],
  [0, 5, 'ginger-kitten kitten-yarn'],
  [0, 6, 'neuschwanstein-castle sunbeams-hills squirrel field-fog'],
  [0, 7, 'paintbrushes bird-ornament wall-clock'],
  [0, 8, 'gosling buttercup apple-blossom'],
  [0, 11, 'brandenburg-gate-dusk berlin-cathedral weather'],
  [0, 12, 'museum-hallway green-staircase white-facade-windows'],
  [0, 14, 'cornflower-meadow swallowtail-flower dewdrop-grass'],
  [0, 15, 'german-shepherd'],
  [0, 18, 'storm-clouds-sunset cables-blue-sky rolling-hills-panorama'],
  [0, 19, 'osprey-branch wren-rock nuthatch-trunk'],
  [0, 21, 'drum-wine-table white-calla-flowers'],
  [0, 23, 'butterfly-purple-flower dragonfly-leaves'],
  [0, 25, 'alpine-goat pika'],
  [0, 27, 'colosseum milan-tower-monochrome packing-list'],
  [0, 30, 'worms-cathedral'],
  [0, 62, 'casa-mila-courtyard autumn-hillside mountain-trail'],
  [0, 96, 'dogs-balcony german-shepherd squirrel'],
  [0, 131, 'mont-saint-michel chambord-castle chenonceau-castle'],
  [
    0,
    133,
    'pont-du-gard arles-amphitheatre carcassonne-walls rocamadour-village',
  ],
  [0, 135, 'eiffel-tower'],
  [0, 170, 'swans-cygnets gosling forest-stream'],
  [0, 204, 'buttercup cornflower-meadow bee-red-blossom'],
  [0, 262, 'apple-blossom blue-flowers dewdrop-grass'],
  [0, 300, 'kitten-yarn ginger-kitten fig-red-bowl'],
  [1, 0, 'desert-dune-hike petra-monastery ibex-desert'],
  [1, 2, 'coral-reef dolphin underwater-cave'],
  [1, 5, 'red-pyramid'],
  [1, 150, 'statue-of-liberty lincoln-memorial-dusk rooftops-sunset'],
  [
    1,
    156,
    'canyon-river mountain-lake-panorama trestle-bridge-night wildflower-meadow-tree',
  ],
  [2, 0, 'taj-mahal qutub-minar hawa-mahal'],
  [2, 3, 'golden-temple horse-mountains'],
  [2, 8, 'tea-plantation charminar gateway-of-india-night'],
  [2, 190, 'hilltop-sunset sunbeams-hills nuthatch-trunk'],
  [3, 40, 'giraffes-savanna meerkats cheetah'],
  [3, 220, 'neuschwanstein-castle field-fog forest-stream'],
  [4, 0, 'singapore-skyline-dusk gibbon red-hibiscus'],
  [4, 12, 'great-wall red-panda'],
  [4, 20, 'koala'],
  [4, 200, 'paintbrushes drum-wine-table wall-clock'],
  [5, 90, 'machu-picchu alpaca'],
  [5, 97, 'rio-aerial toucan chichen-itza'],
  [5, 110, 'penguin'],
  [6, 170, 'mountain-trail autumn-hillside storm-clouds-sunset'],
  [6, 280, 'spiral-staircase museum-hallway angular-roof'],
  [7, 120, 'chenonceau-castle eiffel-tower mont-saint-michel'],
  [7, 240, 'kingfisher osprey-branch wren-rock'],
  [8, 100, 'berlin-cathedral brandenburg-gate-dusk green-staircase'],
  [8, 210, 'butterfly-purple-flower swallowtail-flower dandelions-sunset'],
  [9, 0, 'colosseum milan-tower-monochrome'],
  [9, 160, 'carcassonne-walls pont-du-gard rocamadour-village'],
];

const CAPTURE_INTERVAL_MS = 23 * MS_PER_MINUTE;
const LOCATION_STEP_DEGREES = 0.004;

function getCaptureLocation(
  photo: SamplePhoto,
  dayLocation: Coordinate,
  sequenceNumber: number,
): Coordinate | null {
  if (photo.category === 'screenshot' || photo.category === 'object') {
    return null;
  }
  return (
    photo.location ?? {
      latitude:
        dayLocation.latitude +
        ((sequenceNumber % 7) - 3) * LOCATION_STEP_DEGREES,
      longitude:
        dayLocation.longitude +
        ((sequenceNumber % 11) - 5) * LOCATION_STEP_DEGREES,
    }
  );
}

/** One person's 150 assets, newest first and dated relative to `nowMs`. */
export function createCameraRoll(nowMs: number): AssetRecord[] {
  const now = new Date(nowMs);
  const records: AssetRecord[] = [];

  for (const [yearsAgo, daysAgo, names] of CAPTURE_DAYS) {
    const photos = names.split(' ').map(getSamplePhoto);
    const isToday = yearsAgo === 0 && daysAgo === 0;
    const tripLocation = isToday
      ? null
      : photos.find(photo => photo.location)?.location;
    const day = new Date(
      now.getFullYear() - yearsAgo,
      now.getMonth(),
      now.getDate() - daysAgo,
    );
    const startTimeMs = day.getTime();
    const endTimeMs = Math.min(nowMs, day.setHours(17, 42));
    const intervalMs = Math.min(
      CAPTURE_INTERVAL_MS,
      Math.floor((endTimeMs - startTimeMs) / photos.length),
    );

    photos.forEach((photo, photoIndex) => {
      const sequenceNumber = records.length + 1;
      records.push(
        createAssetRecord(photo, {
          sequenceNumber,
          timeMs: endTimeMs - photoIndex * intervalMs,
          location: getCaptureLocation(
            photo,
            tripLocation ?? HOME_LOCATION,
            sequenceNumber,
          ),
        }),
      );
    });
  }
  return records;
}

import type {
  AlbumRecord,
  AssetRecord,
  ImportFileRecord,
  LibraryData,
} from '@/dev/library/assetRecord';
import {createCameraRoll} from '@/dev/library/cameraRoll';
import {
  generateRecords,
  type LibraryShape,
} from '@/dev/library/generateRecords';
import {getSamplePhoto} from '@/dev/library/samplePhotos';
import {MS_PER_DAY} from '@/domain/dayKey';

const PHOTO_NAMES_BY_ALBUM_TITLE = {
  India:
    'taj-mahal qutub-minar hawa-mahal golden-temple horse-mountains tea-plantation charminar gateway-of-india-night',
  Garden:
    'red-hibiscus bee-red-blossom buttercup apple-blossom cornflower-meadow swallowtail-flower dewdrop-grass white-calla-flowers butterfly-purple-flower',
  Animals:
    'red-panda alpaca cheetah ginger-kitten kitten-yarn squirrel gosling german-shepherd osprey-branch alpine-goat dolphin giraffes-savanna meerkats koala toucan penguin',
  Trip: 'mont-saint-michel chambord-castle chenonceau-castle pont-du-gard arles-amphitheatre carcassonne-walls rocamadour-village eiffel-tower',
};

const IMPORT_FILES: ImportFileRecord[] = [
  {path: 'Shop/Bird ornament.jpg', uri: '/photos/bird-ornament.jpg'},
  {path: 'Shop/Fig in a red bowl.jpg', uri: '/photos/fig-red-bowl.jpg'},
  {path: 'Shop/Paintbrushes.jpg', uri: '/photos/paintbrushes.jpg'},
  {path: 'Shop/Wall clock.jpg', uri: '/photos/wall-clock.jpg'},
  {path: 'Shop/prices.txt', uri: 'data:text/plain,Wall%20clock%2049'},
];

/** Keeps the first screens the same at every library size. */
const MIN_GENERATED_AGE_MS = 70 * MS_PER_DAY;

type SampleLibraryOptions = {
  assetCount: number;
  libraryShape: LibraryShape;
  seed: number;
};

function createAlbums(records: readonly AssetRecord[]): AlbumRecord[] {
  return Object.entries(PHOTO_NAMES_BY_ALBUM_TITLE).map(([title, names]) => ({
    id: title.toLowerCase(),
    title,
    kind: 'user',
    assetIds: names.split(' ').flatMap(name => {
      const {uri} = getSamplePhoto(name).media;
      return records.find(record => record.uri === uri)?.id ?? [];
    }),
  }));
}

/** The camera roll, cut to `assetCount` or extended with generated assets. */
export function createSampleLibrary(
  {assetCount, libraryShape, seed}: SampleLibraryOptions,
  nowMs: number,
): LibraryData {
  const cameraRoll = createCameraRoll(nowMs).slice(0, assetCount);
  const generatedRecords = generateRecords({
    assetCount: assetCount - cameraRoll.length,
    shape: libraryShape,
    seed,
    newestTimeMs: nowMs - MIN_GENERATED_AGE_MS,
    firstSequenceNumber: cameraRoll.length + 1,
  });

  return {
    assets: cameraRoll.concat(generatedRecords),
    albums: assetCount > 0 ? createAlbums(cameraRoll) : [],
    importFiles: IMPORT_FILES,
  };
}

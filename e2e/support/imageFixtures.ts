const COLORS_BY_LETTER = {
  R: [255, 0, 0],
  G: [0, 255, 0],
  B: [0, 0, 255],
  C: [0, 255, 255],
  M: [255, 0, 255],
  Y: [255, 255, 0],
  W: [255, 255, 255],
  K: [0, 0, 0],
};
const TRANSPARENT_LETTER = '.';
const CELL_LENGTH = 200;

/**
 * The canvas transform that stores an upright image of `width` × `height` with
 * each EXIF orientation.
 */
function getStorageTransform(orientation, width, height) {
  return {
    1: [1, 0, 0, 1, 0, 0],
    2: [-1, 0, 0, 1, width, 0],
    3: [-1, 0, 0, -1, width, height],
    4: [1, 0, 0, -1, 0, height],
    5: [0, 1, 1, 0, 0, 0],
    6: [0, -1, 1, 0, 0, width],
    7: [0, -1, -1, 0, height, width],
    8: [0, 1, -1, 0, height, 0],
  }[orientation];
}

/** Inserts an APP1 segment whose only tag is Orientation (0x0112). */
function addExifOrientation(jpeg, orientation) {
  const segmentHeader = 'ffe10022' + '457869660000';
  const tiffHeader = '4d4d002a00000008';
  const directory = `0001011200030000000100${String(orientation).padStart(2, '0')}000000000000`;
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from(segmentHeader + tiffHeader + directory, 'hex'),
    jpeg.subarray(2),
  ]);
}

/**
 * A `data:` URI of an image that is displayed as `rows`: one square cell per
 * letter of `COLORS_BY_LETTER`, and a transparent one per dot.
 */
export async function createCellImage(
  page,
  rows,
  {mimeType = 'image/jpeg', orientation = 1} = {},
) {
  const width = rows[0].length * CELL_LENGTH;
  const height = rows.length * CELL_LENGTH;
  const dataUri = await page.evaluate(
    options => {
      const canvas = document.createElement('canvas');
      [canvas.width, canvas.height] = options.storedSize;
      const context = canvas.getContext('2d');
      context.transform(...options.transform);
      context.scale(options.cellLength, options.cellLength);
      options.colorRows.forEach((colors, y) =>
        colors.forEach((color, x) => {
          context.fillStyle = color ? `rgb(${color})` : 'transparent';
          context.fillRect(x, y, 1, 1);
        }),
      );
      return canvas.toDataURL(options.mimeType);
    },
    {
      storedSize: orientation >= 5 ? [height, width] : [width, height],
      transform: getStorageTransform(orientation, width, height),
      cellLength: CELL_LENGTH,
      colorRows: rows.map(row =>
        Array.from(row, letter => COLORS_BY_LETTER[letter]),
      ),
      mimeType,
    },
  );
  if (mimeType !== 'image/jpeg') {
    return {uri: dataUri, width, height};
  }
  const [prefix, base64] = dataUri.split(',');
  const jpeg = addExifOrientation(Buffer.from(base64, 'base64'), orientation);
  return {uri: `${prefix},${jpeg.toString('base64')}`, width, height};
}

function getColorLetter([red, green, blue, alpha]) {
  if (alpha === 0) {
    return TRANSPARENT_LETTER;
  }
  const color = [red, green, blue].map(value => (value < 128 ? 0 : 255));
  return Object.keys(COLORS_BY_LETTER).find(
    letter => String(COLORS_BY_LETTER[letter]) === String(color),
  );
}

/** Divides the image at `uri` into cells and reads the center pixel of each. */
export async function readCellImage(page, uri, columnCount, rowCount) {
  const {width, height, pixelRows} = await page.evaluate(
    async options => {
      const image = await createImageBitmap(
        await (await fetch(options.uri)).blob(),
      );
      const context = new OffscreenCanvas(image.width, image.height).getContext(
        '2d',
        {willReadFrequently: true},
      );
      context.drawImage(image, 0, 0);

      function readPixel(columnIndex, rowIndex) {
        const x = ((columnIndex + 0.5) / options.columnCount) * image.width;
        const y = ((rowIndex + 0.5) / options.rowCount) * image.height;
        return Array.from(context.getImageData(x, y, 1, 1).data);
      }

      return {
        width: image.width,
        height: image.height,
        pixelRows: Array.from({length: options.rowCount}, (_row, rowIndex) =>
          Array.from({length: options.columnCount}, (_cell, columnIndex) =>
            readPixel(columnIndex, rowIndex),
          ),
        ),
      };
    },
    {uri, columnCount, rowCount},
  );
  const rows = pixelRows.map(pixels => pixels.map(getColorLetter).join(''));
  return {width, height, rows};
}

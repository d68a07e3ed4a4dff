import type {ColorScheme} from '@/constants/theme';
import type {CountryOutlines, Outline} from '@/dev/browser/map/countryOutlines';
import {getWorldSize, projectCoordinate} from '@/domain/map/projection';
import type {Viewport} from '@/domain/map/viewport';

export const MAP_COLORS = {
  light: {
    water: '#CFE3EA',
    land: '#F4F4F0',
    border: '#CBD0CE',
    grid: '#8892961F',
  },
  dark: {
    water: '#0A1418',
    land: '#1E282B',
    border: '#3E4C50',
    grid: '#8892961F',
  },
};

/** From this zoom few outlines are in view, so a grid shows the movement. */
const MIN_GRID_ZOOM = 7;
const MIN_GRID_SPACING = 64;
/** In points. Skipping closer vertices keeps a zoomed-out map fast. */
const MIN_SEGMENT_LENGTH = 1;

export function drawOutlines(
  context: CanvasRenderingContext2D,
  {coasts, borders}: CountryOutlines,
  {camera, size: {width, height}}: Viewport,
  colorScheme: ColorScheme,
): void {
  const colors = MAP_COLORS[colorScheme];
  const worldSize = getWorldSize(camera.zoom);
  const center = projectCoordinate(camera.center);
  const originX = width / 2 - center.x * worldSize;
  const originY = height / 2 - center.y * worldSize;

  function traceOutline(path: Path2D, outline: Outline, offsetX: number): void {
    const isVisible =
      offsetX + outline.right * worldSize > 0 &&
      offsetX + outline.left * worldSize < width &&
      originY + outline.bottom * worldSize > 0 &&
      originY + outline.top * worldSize < height;
    if (!isVisible) {
      return;
    }
    let previous = outline.points[0];
    path.moveTo(
      offsetX + previous.x * worldSize,
      originY + previous.y * worldSize,
    );
    for (const point of outline.points) {
      const distance =
        Math.abs(point.x - previous.x) + Math.abs(point.y - previous.y);
      if (distance * worldSize >= MIN_SEGMENT_LENGTH) {
        path.lineTo(
          offsetX + point.x * worldSize,
          originY + point.y * worldSize,
        );
        previous = point;
      }
    }
  }

  function createPath(outlines: Outline[]): Path2D {
    const path = new Path2D();
    for (const offsetX of [originX - worldSize, originX, originX + worldSize]) {
      outlines.forEach(outline => traceOutline(path, outline, offsetX));
    }
    return path;
  }

  function drawGrid(): void {
    const spacing = MIN_GRID_SPACING * 2 ** (camera.zoom % 1);
    context.fillStyle = colors.grid;
    for (let x = originX % spacing; x < width; x += spacing) {
      context.fillRect(x, 0, 1, height);
    }
    for (let y = originY % spacing; y < height; y += spacing) {
      context.fillRect(0, y, width, 1);
    }
  }

  context.clearRect(0, 0, width, height);
  context.fillStyle = colors.land;
  context.fill(createPath(coasts));
  context.strokeStyle = colors.border;
  context.lineWidth = 0.75;
  context.stroke(createPath(borders));
  if (camera.zoom >= MIN_GRID_ZOOM) {
    drawGrid();
  }
}

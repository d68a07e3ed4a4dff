import {chunk} from 'es-toolkit/array';

export const WIDGET_SIZES = ['small', 'medium', 'large'] as const;

export type WidgetSize = (typeof WIDGET_SIZES)[number];

/**
 * Splits `tiles` into stacks that fill the widget without a gap. A stack is a
 * column of the medium widget and a row of the large one.
 */
export function splitIntoStacks<Tile>(tiles: readonly Tile[]): Tile[][] {
  const isFirstTileAlone = tiles.length === 2 || tiles.length % 2 === 1;
  return isFirstTileAlone
    ? [[tiles[0]], ...chunk(tiles.slice(1), 2)]
    : chunk(tiles, 2);
}

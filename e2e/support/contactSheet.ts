import { readdirSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import sharp from 'sharp';

const COLUMN_COUNT = 6;
const TILE_WIDTH = 390;
const LABEL_HEIGHT = 36;
const BACKGROUND = '#55566e';

async function renderTile(path: string): Promise<Buffer> {
  const text = basename(path, '.png').replace(/[<&]/g, '_');
  const label = `<svg width="${TILE_WIDTH}" height="${LABEL_HEIGHT}"><text x="4" y="25" font-family="sans-serif" font-size="21" fill="white">${text}</text></svg>`;
  return sharp(path)
    .resize(TILE_WIDTH)
    .extend({ top: LABEL_HEIGHT, background: BACKGROUND })
    .composite([{ input: Buffer.from(label), gravity: 'northwest' }])
    .toBuffer();
}

/** Tiles the screenshots in `directory`, oldest first, into `<directory>.png`. */
export async function writeContactSheet(directory: string): Promise<void> {
  const paths = readdirSync(directory)
    .map(fileName => join(directory, fileName))
    .sort((left, right) => statSync(left).mtimeMs - statSync(right).mtimeMs);
  const tiles = await Promise.all(paths.map(renderTile));
  const across = Math.min(COLUMN_COUNT, tiles.length);
  const sheet =
    tiles.length === 1
      ? sharp(tiles[0])
      : sharp(tiles, { join: { across, shim: 16, background: BACKGROUND } });
  await sheet.toFile(`${directory}.png`);
}

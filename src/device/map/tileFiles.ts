import { Directory, File, Paths } from 'expo-file-system';

import { getTilePackAsset, splitTilePack, type TileUrlResolver } from './tilePack';

/** `write` blocks the JavaScript thread, so touches are handled between batches. */
const WRITE_BATCH_SIZE = 25;

/** Unpacks the bundled tiles into the cache directory, once per version of the pack. */
export async function extractTileFiles(): Promise<TileUrlResolver> {
  const asset = await getTilePackAsset().downloadAsync();
  const directory = new Directory(Paths.cache, `map-tiles-${asset.hash}`);
  const completionMarker = new File(directory, 'complete');
  if (!completionMarker.exists) {
    directory.create({ idempotent: true });
    const pack = await new File(asset.localUri ?? asset.uri).bytes();
    for (const [index, [name, png]] of splitTilePack(pack).entries()) {
      new File(directory, `${name}.png`).write(png);
      if (index % WRITE_BATCH_SIZE === 0) await new Promise((resolve) => setTimeout(resolve));
    }
    completionMarker.create();
  }
  // Concatenated, because File would percent-encode the braces of a URL template.
  return (name) => `${directory.uri.replace(/\/$/, '')}/${name}.png`;
}

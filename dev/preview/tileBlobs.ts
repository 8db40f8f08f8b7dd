import { getTilePackAsset, splitTilePack, type TileUrlResolver } from '@/device/map/tilePack';

export async function createTileBlobs(): Promise<TileUrlResolver> {
  const response = await fetch(getTilePackAsset().uri);
  const tiles = splitTilePack(new Uint8Array(await response.arrayBuffer()));
  const urlsByName = new Map(
    tiles.map(([name, png]) => [name, URL.createObjectURL(new Blob([png], { type: 'image/png' }))]),
  );
  return (name) => urlsByName.get(name) ?? '';
}

import { useQuery } from '@tanstack/react-query';
import { Asset } from 'expo-asset';

import byteRangesByName from '../../../assets/map/tiles.json';

/** Maps a tile name such as `11-1221-831` to a URL that an image can load. */
export type TileUrlResolver = (name: string) => string;
export type TileLoader = () => Promise<TileUrlResolver>;

export function getTilePackAsset(): Asset {
  return Asset.fromModule(require('../../../assets/map/tiles.pack'));
}

export function splitTilePack(pack: Uint8Array): [name: string, png: Uint8Array<ArrayBuffer>][] {
  return Object.entries(byteRangesByName).map(([name, [start, end]]) => [
    name,
    pack.slice(start, end),
  ]);
}

export function useTileUrlResolver(loadTiles: TileLoader): TileUrlResolver | undefined {
  return useQuery({
    queryKey: ['mapTiles'],
    queryFn: async () => ({ getTileUrl: await loadTiles() }),
    staleTime: 'static',
    networkMode: 'always',
    meta: { isPersisted: false },
  }).data?.getTileUrl;
}

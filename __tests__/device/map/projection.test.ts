import {
  getOffset,
  listVisibleTiles,
  MAX_ZOOM,
  MIN_ZOOM,
  panCamera,
} from '@/device/map/projection';

import byteRangesByName from '../../../assets/map/tiles.json';

const TEL_AVIV = { lat: 32.08, lng: 34.78 };
const LARGE_PHONE = { width: 440, height: 800 };

test('a drag moves a marker by the same distance', () => {
  const camera = panCamera({ ...TEL_AVIV, zoom: 10 }, { x: 30, y: -50 });

  expect(getOffset(camera, TEL_AVIV)).toEqual({ x: expect.closeTo(30), y: expect.closeTo(-50) });
});

test.each([MIN_ZOOM, 9, 11, MAX_ZOOM])('tiles cover the farthest drag at zoom %d', (zoom) => {
  const drags = [-1e6, 1e6].flatMap((x) => [-1e6, 1e6].map((y) => ({ x, y })));

  const tiles = drags.flatMap((drag) =>
    listVisibleTiles(panCamera({ ...TEL_AVIV, zoom }, drag), LARGE_PHONE),
  );

  expect(tiles.filter((tile) => !(tile.name in byteRangesByName))).toEqual([]);
});

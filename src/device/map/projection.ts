import type { Coordinates } from '@/api/generated';
import type { MapCamera } from '@/services/media';
import { clampValue } from '@/utils/numbers';

export const TILE_SIZE = 256;
export const MIN_ZOOM = 7;
export const MAX_TILE_ZOOM = 11;
export const MAX_ZOOM = 13;

const BOUNDS = { west: 34.2, south: 29.4, east: 35.9, north: 33.4 };

export interface Point {
  x: number;
  y: number;
}

export interface PositionedTile {
  name: string;
  size: number;
  /** From the centre of the view to the centre of the tile. */
  offset: Point;
}

function projectPoint({ lat, lng }: Coordinates, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: ((lng + 180) / 360) * worldSize, y: ((1 - mercatorY / Math.PI) / 2) * worldSize };
}

export function getOffset(camera: MapCamera, target: Coordinates): Point {
  const center = projectPoint(camera, camera.zoom);
  const point = projectPoint(target, camera.zoom);
  return { x: point.x - center.x, y: point.y - center.y };
}

/** Returns the nearest point that the tiles cover. */
export function clampToBounds({ lat, lng }: Coordinates): Coordinates {
  return {
    lat: clampValue(lat, BOUNDS.south, BOUNDS.north),
    lng: clampValue(lng, BOUNDS.west, BOUNDS.east),
  };
}

export function panCamera(camera: MapCamera, drag: Point): MapCamera {
  const worldSize = TILE_SIZE * 2 ** camera.zoom;
  const center = projectPoint(camera, camera.zoom);
  const mercatorY = Math.PI * (1 - (2 * (center.y - drag.y)) / worldSize);
  const lat = (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI;
  const lng = ((center.x - drag.x) / worldSize) * 360 - 180;
  return { ...clampToBounds({ lat, lng }), zoom: camera.zoom };
}

export function zoomCamera(camera: MapCamera, levelCount: number): MapCamera {
  return { ...camera, zoom: clampValue(camera.zoom + levelCount, MIN_ZOOM, MAX_ZOOM) };
}

export function listVisibleTiles(
  camera: MapCamera,
  view: { width: number; height: number },
): PositionedTile[] {
  const tileZoom = Math.min(Math.round(camera.zoom), MAX_TILE_ZOOM);
  const size = TILE_SIZE * 2 ** (camera.zoom - tileZoom);
  const center = projectPoint(camera, camera.zoom);

  function listIndexes(middle: number, length: number): number[] {
    const first = Math.floor((middle - length / 2) / size);
    const last = Math.floor((middle + length / 2) / size);
    return Array.from({ length: last - first + 1 }, (_, index) => first + index);
  }

  return listIndexes(center.x, view.width).flatMap((column) =>
    listIndexes(center.y, view.height).map((row) => ({
      name: `${tileZoom}-${column}-${row}`,
      size,
      offset: { x: (column + 0.5) * size - center.x, y: (row + 0.5) * size - center.y },
    })),
  );
}

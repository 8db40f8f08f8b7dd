import type { Coordinates } from '@/api/generated';

export interface MapMarker extends Coordinates {
  id: string;
  label: string;
}

/** `zoom` is a Web Mercator level, at which the world is 256 × 2^zoom points wide. */
export interface MapCamera extends Coordinates {
  zoom: number;
}

export interface MapViewProps {
  initialCamera: MapCamera;
  markers: MapMarker[];
  selectedId?: string;
  /** Without it the map is a still picture. */
  onSelect?: (id: string) => void;
}

export interface VideoPlayerProps {
  url: string;
  onError: () => void;
}

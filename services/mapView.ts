import type {ComponentType, ReactElement, Ref} from 'react';

import type {ColorScheme} from '@/constants/theme';
import type {Coordinate} from '@/domain/coordinate';
import type {MapCamera} from '@/domain/map/viewport';

/** `content` has a fixed size and is centered on `coordinate`. */
export type MapMarker = {
  key: string;
  coordinate: Coordinate;
  content: ReactElement;
};

export type MapViewHandle = {
  moveCamera: (camera: MapCamera, durationMs: number) => void;
};

export type MapViewProps = {
  /** Read once, when the map mounts. */
  initialCamera: MapCamera;
  colorScheme: ColorScheme;
  markers: readonly MapMarker[];
  /** Whether gestures pan and zoom. */
  isInteractive: boolean;
  /** The uncovered position, in points, of the provider's logo and links. */
  attributionPosition: {left: number; bottom: number};
  ref?: Ref<MapViewHandle>;
  /** Never fires if the tiles cannot load. No event reports that reliably. */
  onLoad: () => void;
  /** Fires for each frame of a movement. */
  onCameraChange?: (camera: MapCamera) => void;
  /** Fires after a movement, but may not while tiles are missing. */
  onIdle?: (camera: MapCamera) => void;
};

/** A north-up Web Mercator map that fills its parent. */
export type MapView = ComponentType<MapViewProps>;

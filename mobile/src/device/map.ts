import type { Position } from '@ovoo/core';
import type { FeatureCollection } from 'geojson';
import type { ReactElement } from 'react';
import type { ImageProps, ImageSourcePropType } from 'react-native';

/** A layer in the subset of the style specification that Mapbox and MapLibre share. */
export interface MapLayer {
  id: string;
  type: 'line' | 'circle' | 'symbol';
  filter?: readonly unknown[];
  layout?: Readonly<Record<string, unknown>>;
  paint?: Readonly<Record<string, unknown>>;
}

export interface MapSource {
  id: string;
  /** An adapter sends `data` to the map only when its identity changes. */
  data: FeatureCollection;
  layers: readonly MapLayer[];
  cluster?: { radiusPx: number; maxZoom: number };
  isPressable?: boolean;
}

/** `[west, south, east, north]` in degrees. */
export type MapBounds = readonly [number, number, number, number];

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapCamera {
  center: Position;
  zoom: number;
}

/** `zoom` is absolute. Without `center`, the camera keeps its current center. */
export interface MapCameraTarget {
  center?: Position;
  zoom: number;
  durationMs: number;
}

export interface MapFeaturePress {
  sourceId: string;
  position: Position;
  properties: Record<string, unknown>;
}

export interface DraggableMarker {
  position: Position;
  /** An `Image` with an explicit size, anchored at its bottom center. */
  element: ReactElement<ImageProps>;
  onDragEnd: (position: Position) => void;
}

/**
 * The view fills its parent and draws `sources` on `backgroundColor` until a base map loads.
 * North is always up: it has no rotation, pitch, compass or scale bar.
 */
export interface MapViewProps {
  accessibilityLabel: string;
  colorScheme: 'light' | 'dark';
  backgroundColor: string;
  /** In drawing order. The set of source ids and layer ids is constant while the view is mounted. */
  sources: readonly MapSource[];
  /** Bundled icons by `icon-image` name. One image pixel is one dp at `icon-size` 1. */
  images: Readonly<Record<string, ImageSourcePropType>>;
  /** Applied on mount, and again whenever its identity changes. */
  cameraTarget: MapCameraTarget;
  draggableMarker?: DraggableMarker;
  /** Offset of the base map's logo and attribution from the view's bottom left corner. */
  attributionOffsetPx: Pick<MapPadding, 'bottom' | 'left'>;
  /** Called at least once while a gesture moves the camera, and never for a `cameraTarget`. */
  onCameraGesture?: () => void;
  /** Called when the camera stops, after a gesture or a `cameraTarget`. */
  onCameraIdle?: (camera: MapCamera) => void;
  /** Called for a press that hits no feature of a pressable source. */
  onPress?: (position: Position) => void;
  onFeaturePress?: (press: MapFeaturePress) => void;
}

import { clamp } from 'es-toolkit';
import { useMemo, useReducer } from 'react';
import type { MapCamera, MapCameraTarget } from '../../device';
import { MOTION_DURATIONS_MS } from '../../theme';
import { MAX_ZOOM, MIN_ZOOM } from './projection';

/** Shows Mongolia. Used when a project has no position yet. */
export const DEFAULT_CAMERA: MapCamera = { center: { lat: 46.8, lng: 103.8 }, zoom: 4 };

interface CameraState {
  /** The destination of the running animation, or the position at which a gesture ended. */
  camera: MapCamera;
  target: MapCameraTarget;
  hasGestureSinceTarget: boolean;
}

type CameraAction =
  | { type: 'move'; camera: Partial<MapCamera>; isAnimated: boolean }
  | { type: 'zoom'; zoomDelta: number }
  | { type: 'gesture' }
  | { type: 'idle'; camera: MapCamera };

export interface MapCameraController {
  camera: MapCamera;
  target: MapCameraTarget;
  moveCamera: (camera: Partial<MapCamera>, isAnimated?: boolean) => void;
  changeZoom: (zoomDelta: number) => void;
  handleGesture: () => void;
  handleIdle: (camera: MapCamera) => void;
}

function createState(camera: MapCamera, durationMs = 0): CameraState {
  return { camera, target: { ...camera, durationMs }, hasGestureSinceTarget: false };
}

function reduceCameraState(state: CameraState, action: CameraAction): CameraState {
  switch (action.type) {
    case 'move':
      return createState(
        { ...state.camera, ...action.camera },
        action.isAnimated ? MOTION_DURATIONS_MS.slow : 0,
      );
    case 'zoom': {
      const zoom = clamp(state.camera.zoom + action.zoomDelta, MIN_ZOOM, MAX_ZOOM);
      // After a gesture only the map knows its center, because inertia can still be moving it.
      const center = state.hasGestureSinceTarget ? undefined : state.target.center;
      return {
        camera: { ...state.camera, zoom },
        target: { center, zoom, durationMs: MOTION_DURATIONS_MS.slow },
        hasGestureSinceTarget: false,
      };
    }
    case 'gesture':
      return state.hasGestureSinceTarget ? state : { ...state, hasGestureSinceTarget: true };
    case 'idle':
      // An interrupted animation reports an intermediate zoom, which must not replace the target's.
      return state.hasGestureSinceTarget ? { ...state, camera: action.camera } : state;
  }
}

/** Keeps the target zoom, so that each zoom step starts from the end of the previous one. */
export function useMapCamera(initialCamera: MapCamera): MapCameraController {
  const [{ camera, target }, dispatch] = useReducer(reduceCameraState, initialCamera, createState);
  const actions = useMemo<Omit<MapCameraController, 'camera' | 'target'>>(
    () => ({
      moveCamera: (nextCamera, isAnimated = true) =>
        dispatch({ type: 'move', camera: nextCamera, isAnimated }),
      changeZoom: zoomDelta => dispatch({ type: 'zoom', zoomDelta }),
      handleGesture: () => dispatch({ type: 'gesture' }),
      handleIdle: idleCamera => dispatch({ type: 'idle', camera: idleCamera }),
    }),
    [],
  );
  return { camera, target, ...actions };
}

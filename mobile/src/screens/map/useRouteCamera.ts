import { calculateDistanceM, type Position } from '@ovoo/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  DEFAULT_CAMERA,
  getMetersPerPixel,
  useMapCamera,
  type MapCameraController,
} from '../../components/MapCanvas';
import type { MapCamera } from '../../device';

const MIN_FOLLOW_ZOOM = 13;
/** A smaller correction is not worth an animation. */
const MIN_MOVEMENT_PX = 2;

/** `fit` keeps all content in view, `follow` keeps the latest fix centered, `manual` does neither. */
type CameraMode = 'fit' | 'follow' | 'manual';

interface RouteCameraController extends MapCameraController {
  mode: CameraMode;
  fitContent: () => void;
  followFix: () => void;
}

/** A change of `localDate` returns to the mode `fit`. */
export function useRouteCamera(
  fittedCamera: MapCamera | null,
  fixPosition: Position | null,
  localDate: string | null,
): RouteCameraController {
  const controller = useMapCamera(fittedCamera ?? DEFAULT_CAMERA);
  const { camera, moveCamera } = controller;
  const [mode, setMode] = useState<CameraMode>('fit');
  const hasFittedRef = useRef(false);

  const [previousDate, setPreviousDate] = useState(localDate);
  if (localDate !== previousDate) {
    setPreviousDate(localDate);
    setMode('fit');
  }

  const applyMode = useEffectEvent(() => {
    const followCamera = fixPosition && { center: fixPosition, zoom: camera.zoom };
    const nextCamera = { fit: fittedCamera, follow: followCamera, manual: null }[mode];
    if (!nextCamera) return;
    const movementPx =
      calculateDistanceM(camera.center, nextCamera.center) / getMetersPerPixel(camera);
    if (nextCamera.zoom === camera.zoom && movementPx < MIN_MOVEMENT_PX) return;
    // The first move replaces a camera that was estimated before the data or the layout was known.
    moveCamera(nextCamera, hasFittedRef.current);
    hasFittedRef.current = true;
  });
  useEffect(() => applyMode(), [mode, fittedCamera, fixPosition]);

  return {
    ...controller,
    mode,
    fitContent: () => setMode('fit'),
    followFix: () => {
      setMode('follow');
      if (fixPosition)
        moveCamera({ center: fixPosition, zoom: Math.max(camera.zoom, MIN_FOLLOW_ZOOM) });
    },
    moveCamera: nextCamera => {
      setMode('manual');
      moveCamera(nextCamera);
    },
    changeZoom: zoomDelta => {
      if (mode === 'fit' && fittedCamera) setMode(fixPosition ? 'follow' : 'manual');
      controller.changeZoom(zoomDelta);
    },
    handleGesture: () => {
      // A map without content stays in `fit`, so the first fix or pin comes into view.
      if (fittedCamera) setMode('manual');
      controller.handleGesture();
    },
  };
}

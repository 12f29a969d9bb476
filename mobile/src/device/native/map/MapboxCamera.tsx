import { Camera, type CameraStop } from '@rnmapbox/maps';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { MapCameraTarget } from '../../map';
import { convertToCoordinates } from './coordinates';

function createCameraStop({ center, zoom, durationMs }: MapCameraTarget): CameraStop {
  return {
    centerCoordinate: center && convertToCoordinates(center),
    zoomLevel: zoom,
    animationDuration: durationMs,
    animationMode: durationMs > 0 ? 'easeTo' : 'none',
  };
}

export function MapboxCamera({ target }: { target: MapCameraTarget }): ReactElement {
  const cameraRef = useRef<Camera>(null);
  const [initialStop] = useState(() => createCameraStop(target));
  // Camera props are compared by value, so they could not return to a target after a gesture.
  useEffect(() => cameraRef.current?.setCamera(createCameraStop(target)), [target]);
  return <Camera ref={cameraRef} defaultSettings={initialStop} />;
}

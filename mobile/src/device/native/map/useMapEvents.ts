import type { MapState } from '@rnmapbox/maps';
import { debounce } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import type { MapCamera, MapFeaturePress, MapViewProps } from '../../map';
import { convertToPosition } from './coordinates';

const CAMERA_IDLE_DELAY_MS = 120;

interface MapEventHandlers {
  handleCameraChange: (state: MapState) => void;
  handleFeaturePress: (press: MapFeaturePress) => void;
  handleTouchStart: () => void;
}

/** Returns handlers with a constant identity that call the latest callbacks of `props`. */
export function useMapEvents(props: MapViewProps): MapEventHandlers {
  const propsRef = useRef(props);
  useEffect(() => {
    propsRef.current = props;
  });

  // Android does not mark a double tap as a gesture, so any movement after a touch counts as one.
  const hasTouchSinceTargetRef = useRef(false);
  useEffect(() => {
    hasTouchSinceTargetRef.current = false;
  }, [props.cameraTarget]);

  // The library's own idle event also waits for tiles, which can take minutes on a weak signal.
  const [reportIdle] = useState(() =>
    debounce((camera: MapCamera) => propsRef.current.onCameraIdle?.(camera), CAMERA_IDLE_DELAY_MS),
  );
  useEffect(() => reportIdle.cancel, [reportIdle]);

  const [handlers] = useState<MapEventHandlers>(() => ({
    handleCameraChange({ gestures, properties: { center, zoom } }) {
      if (gestures.isGestureActive || hasTouchSinceTargetRef.current) {
        propsRef.current.onCameraGesture?.();
      }
      reportIdle({ center: convertToPosition(center), zoom });
    },
    handleFeaturePress: press => propsRef.current.onFeaturePress?.(press),
    handleTouchStart() {
      hasTouchSinceTargetRef.current = true;
    },
  }));
  return handlers;
}

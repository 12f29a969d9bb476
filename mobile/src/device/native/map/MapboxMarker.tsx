import { PointAnnotation } from '@rnmapbox/maps';
import { cloneElement, useRef, type ReactElement } from 'react';
import type { DraggableMarker } from '../../map';
import { convertToCoordinates, convertToPosition } from './coordinates';

const BOTTOM_CENTER_ANCHOR = { x: 0.5, y: 1 };

export function MapboxMarker({ position, element, onDragEnd }: DraggableMarker): ReactElement {
  const annotationRef = useRef<PointAnnotation>(null);
  return (
    <PointAnnotation
      ref={annotationRef}
      id="draggable-marker"
      coordinate={convertToCoordinates(position)}
      anchor={BOTTOM_CENTER_ANCHOR}
      draggable
      onDragEnd={({ geometry }) => onDragEnd(convertToPosition(geometry.coordinates))}>
      {/* The annotation is a snapshot of its child, first taken before the image has loaded. */}
      {cloneElement(element, { fadeDuration: 0, onLoad: () => annotationRef.current?.refresh() })}
    </PointAnnotation>
  );
}

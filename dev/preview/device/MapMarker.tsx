import { type MapLibreMap, Marker } from 'maplibre-gl';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import type { DraggableMarker } from '../../../mobile/src/device';

export function MapMarker({
  map,
  position,
  element,
  onDragEnd,
}: DraggableMarker & { map: MapLibreMap }): ReactElement {
  const [marker] = useState(
    () => new Marker({ element: document.createElement('div'), anchor: 'bottom', draggable: true }),
  );
  const reportPosition = useEffectEvent(() => {
    const { lat, lng } = marker.getLngLat().wrap();
    onDragEnd({ lat, lng });
  });

  useEffect(() => {
    marker.setLngLat([position.lng, position.lat]);
  }, [marker, position.lat, position.lng]);

  useEffect(() => {
    const subscription = marker.addTo(map).on('dragend', () => reportPosition());
    return () => {
      subscription.unsubscribe();
      marker.remove();
    };
  }, [marker, map]);

  return createPortal(element, marker.getElement());
}

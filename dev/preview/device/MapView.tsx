import { memoize } from 'es-toolkit';
import type { Point } from 'geojson';
import { MapLibreMap, type MapMouseEvent, prewarm, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import 'maplibre-gl/dist/maplibre-gl.css';
import { type ReactElement, useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { ImageSourcePropType } from 'react-native';
import { MAP_IMAGES } from '../../../mobile/src/components/MapCanvas/mapImages';
import type { MapCameraTarget, MapViewProps } from '../../../mobile/src/device';
import { MapMarker } from './MapMarker';
import { createMapStyle, type MapContent, updateMapContent } from './mapStyle';

/** Half the side of Mapbox's default 44 dp hitbox. */
const HIT_RADIUS_PX = 22;

setWorkerUrl(workerUrl);

const loadImage = memoize(async (source: ImageSourcePropType | undefined) => {
  const image = new Image();
  // Vite imports an image as its URL.
  image.src = source as string;
  await image.decode();
  return image;
});

// A phone has the worker's code and the icons in its bundle, so they must not need a connection.
prewarm();
void Promise.all(Object.values(MAP_IMAGES).map(loadImage));

function reportPress({ target: map, point, lngLat }: MapMouseEvent, props: MapViewProps): void {
  const layers = props.sources
    .filter(source => source.isPressable)
    .flatMap(source => source.layers.map(layer => layer.id));
  const [feature] = map.queryRenderedFeatures(
    [
      [point.x - HIT_RADIUS_PX, point.y - HIT_RADIUS_PX],
      [point.x + HIT_RADIUS_PX, point.y + HIT_RADIUS_PX],
    ],
    { layers },
  );
  if (feature) {
    const [lng, lat] = (feature.geometry as Point).coordinates as [number, number];
    const { source: sourceId, properties } = feature;
    props.onFeaturePress?.({ sourceId, position: { lat, lng }, properties });
  } else {
    props.onPress?.({ lat: lngLat.lat, lng: lngLat.wrap().lng });
  }
}

function createMap(container: HTMLElement, getProps: () => MapViewProps): MapLibreMap {
  const map = new MapLibreMap({
    container,
    style: createMapStyle(getProps()),
    locale: { 'Map.Title': getProps().accessibilityLabel },
    attributionControl: false,
    fadeDuration: 0,
    dragRotate: false,
    touchPitch: false,
    trackResize: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.setMissingStyleImageResolver(async name => {
    const image = await loadImage(getProps().images[name]);
    if (container.isConnected && !map.hasImage(name)) map.addImage(name, image);
  });
  map.on('click', event => reportPress(event, getProps()));
  map.on('movestart', event => {
    if (event.originalEvent) getProps().onCameraGesture?.();
  });
  map.on('moveend', event => {
    if ('isResize' in event) return;
    const { lat, lng } = map.getCenter().wrap();
    // The end-to-end tests read the camera's actual zoom from this attribute.
    container.dataset.zoom = String(map.getZoom());
    getProps().onCameraIdle?.({ center: { lat, lng }, zoom: map.getZoom() });
  });
  return map;
}

export function MapView(props: MapViewProps): ReactElement {
  const { backgroundColor, sources, cameraTarget, draggableMarker } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const propsRef = useRef(props);
  const drawnContentRef = useRef<MapContent>(props);
  const appliedTargetRef = useRef<MapCameraTarget>(null);
  const [map, setMap] = useState<MapLibreMap>();
  const [isDisplayed, setIsDisplayed] = useState(false);

  useLayoutEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const createdMap = createMap(container, () => propsRef.current);
    drawnContentRef.current = propsRef.current;
    createdMap.once('style.load', () => setMap(createdMap));
    // On the web a covered screen has no size, whereas a phone's map keeps its size and camera.
    const observer = new ResizeObserver(() => {
      if (container.clientHeight > 0) createdMap.resize({ isResize: true }).redraw();
      setIsDisplayed(container.clientHeight > 0);
    });
    observer.observe(container);
    return () => {
      observer.disconnect();
      createdMap.remove();
      setMap(undefined);
    };
  }, []);

  useEffect(() => {
    if (!map || !isDisplayed) return;
    updateMapContent(map, drawnContentRef.current, { backgroundColor, sources });
    drawnContentRef.current = { backgroundColor, sources };
  }, [map, isDisplayed, backgroundColor, sources]);

  useEffect(() => {
    if (!map || !isDisplayed || appliedTargetRef.current === cameraTarget) return;
    const { center = map.getCenter(), zoom, durationMs } = cameraTarget;
    map.easeTo({ center, zoom, duration: appliedTargetRef.current ? durationMs : 0 });
    appliedTargetRef.current = cameraTarget;
  }, [map, isDisplayed, cameraTarget]);

  return (
    <div ref={containerRef} style={{ position: 'absolute', inset: 0 }}>
      {map && draggableMarker && <MapMarker map={map} {...draggableMarker} />}
    </div>
  );
}

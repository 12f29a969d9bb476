import type {
  GeoJSONSource,
  LayerSpecification,
  MapLibreMap,
  SourceSpecification,
  StyleSpecification,
} from 'maplibre-gl';
import { isEqual } from 'es-toolkit';
import type { MapSource, MapViewProps } from '../../../mobile/src/device';

export type MapContent = Pick<MapViewProps, 'backgroundColor' | 'sources'>;

function createSource({ data, cluster }: MapSource): SourceSpecification {
  return {
    type: 'geojson',
    data,
    ...(cluster && {
      cluster: true,
      clusterRadius: cluster.radiusPx,
      clusterMaxZoom: cluster.maxZoom,
    }),
  };
}

function createLayers({ backgroundColor, sources }: MapContent): LayerSpecification[] {
  return [
    { id: 'background', type: 'background', paint: { 'background-color': backgroundColor } },
    ...sources.flatMap(({ id, layers }) =>
      layers.map(layer => ({ ...layer, source: id }) as LayerSpecification),
    ),
  ];
}

/** The style has no tile source, so the preview contacts no map service. */
export function createMapStyle(content: MapContent): StyleSpecification {
  return {
    version: 8,
    sources: Object.fromEntries(content.sources.map(source => [source.id, createSource(source)])),
    layers: createLayers(content),
  };
}

export function updateMapContent(
  map: MapLibreMap,
  previousContent: MapContent,
  content: MapContent,
): void {
  // `setStyle` compares every coordinate, so it runs only when a layer changed.
  if (!isEqual(createLayers(previousContent), createLayers(content))) {
    map.setStyle(createMapStyle(content));
    return;
  }
  content.sources.forEach(({ id, data }, index) => {
    if (data !== previousContent.sources[index]?.data) {
      void map.getSource<GeoJSONSource>(id)?.setData(data);
    }
  });
}

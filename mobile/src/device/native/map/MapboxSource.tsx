import { CircleLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { camelCase, mapKeys } from 'es-toolkit';
import type { Feature } from 'geojson';
import { memo, type ComponentProps, type JSXElementConstructor, type ReactElement } from 'react';
import type { MapFeaturePress, MapLayer, MapSource } from '../../map';
import { convertToPosition } from './coordinates';

type LayerProps = Pick<ComponentProps<typeof LineLayer>, 'id' | 'filter'> & {
  style: object;
};

const LAYER_COMPONENTS: Record<MapLayer['type'], JSXElementConstructor<LayerProps>> = {
  line: LineLayer,
  circle: CircleLayer,
  symbol: SymbolLayer,
};

interface MapboxSourceProps extends MapSource {
  onFeaturePress: (press: MapFeaturePress) => void;
}

function renderLayer({ id, type, filter, layout, paint }: MapLayer): ReactElement {
  const Layer = LAYER_COMPONENTS[type];
  return (
    <Layer
      key={id}
      id={id}
      filter={filter as LayerProps['filter']}
      style={mapKeys({ ...layout, ...paint }, (_, name) => camelCase(String(name)))}
    />
  );
}

/** Memoized, because `ShapeSource` serializes its data on every render. */
export const MapboxSource = memo(function MapboxSource({
  id,
  data,
  layers,
  cluster,
  isPressable,
  onFeaturePress,
}: MapboxSourceProps): ReactElement {
  function handlePress({ features: [feature] }: { features: Feature[] }): void {
    if (feature?.geometry.type !== 'Point') return;
    onFeaturePress({
      sourceId: id,
      position: convertToPosition(feature.geometry.coordinates),
      properties: feature.properties ?? {},
    });
  }

  return (
    <ShapeSource
      id={id}
      shape={data}
      cluster={cluster !== undefined}
      clusterRadius={cluster?.radiusPx}
      clusterMaxZoomLevel={cluster?.maxZoom}
      onPress={isPressable ? handlePress : undefined}>
      {layers.map(renderLayer)}
    </ShapeSource>
  );
});

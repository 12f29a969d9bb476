import { range } from 'es-toolkit';
import type { PinMarker } from '../../database/pinRepository';
import type { MapLayer, MapSource } from '../../device';
import { LIGHT_THEME } from '../../theme';
import { DIGIT_SIZE, ICON_PIXEL_RATIO } from './iconMetrics';
import { DIGIT_IMAGE_PREFIX, MARKER_IMAGE_PREFIX } from './mapImages';
import { createPointFeatures } from './pointFeatures';
import { DETAIL_ZOOM } from './projection';

const MAX_DIGIT_COUNT = 5;
const SELECTED_MARKER_SCALE = 1.35;
const ICON_SCALE = 1 / ICON_PIXEL_RATIO;
/** Twice a cluster's diameter, so the route stays visible between clusters. */
const CLUSTER_RADIUS_PX = 46;
const IS_CLUSTER = ['has', 'point_count'];
const PIN_COUNT = ['get', 'point_count'];
const ICON_LAYOUT = {
  'icon-size': ICON_SCALE,
  'icon-allow-overlap': true,
  'icon-ignore-placement': true,
};

/** Returns an expression whose value depends on the number of digits in a cluster's pin count. */
function selectByDigitCount(getValue: (digitCount: number) => unknown): unknown[] {
  const stops = range(1, MAX_DIGIT_COUNT).flatMap(exponent => [
    10 ** exponent,
    getValue(exponent + 1),
  ]);
  return ['step', PIN_COUNT, getValue(1), ...stops];
}

// A text layer needs glyphs from the network, so each decimal digit of the count is an icon layer.
function createDigitLayer(exponent: number): MapLayer {
  const digit = ['%', ['floor', ['/', PIN_COUNT, 10 ** exponent]], 10];
  return {
    id: `pin-cluster-digit-${exponent}`,
    type: 'symbol',
    filter: ['all', IS_CLUSTER, ['>=', PIN_COUNT, 10 ** exponent]],
    layout: {
      ...ICON_LAYOUT,
      'icon-image': ['concat', DIGIT_IMAGE_PREFIX, ['to-string', digit]],
      'icon-offset': selectByDigitCount(digitCount => [
        'literal',
        [((digitCount - 1) / 2 - exponent) * DIGIT_SIZE.width * ICON_PIXEL_RATIO, 0],
      ]),
    },
  };
}

// The icons are generated from the light theme, so a cluster has its colors in both themes.
const CLUSTER_LAYERS: MapLayer[] = [
  {
    id: 'pin-cluster',
    type: 'circle',
    filter: IS_CLUSTER,
    paint: {
      'circle-radius': selectByDigitCount(digitCount => 7 + 3 * digitCount),
      'circle-color': LIGHT_THEME.colors.textPrimary,
      'circle-stroke-color': LIGHT_THEME.colors.surface,
      'circle-stroke-width': 1.5,
    },
  },
  ...range(MAX_DIGIT_COUNT).map(createDigitLayer),
];

export function createPinSource(
  pins: readonly PinMarker[],
  selectedPinId: string | null,
): MapSource {
  const isSelected = ['==', ['get', 'id'], selectedPinId ?? ''];
  const createSizeExpression = (scale: number): unknown[] => [
    'case',
    isSelected,
    ICON_SCALE * scale * SELECTED_MARKER_SCALE,
    ICON_SCALE * scale,
  ];
  return {
    id: 'pins',
    data: createPointFeatures(pins),
    cluster: { radiusPx: CLUSTER_RADIUS_PX, maxZoom: DETAIL_ZOOM - 1 },
    isPressable: true,
    layers: [
      {
        id: 'pin-marker',
        type: 'symbol',
        filter: ['!', IS_CLUSTER],
        layout: {
          ...ICON_LAYOUT,
          'icon-image': ['concat', MARKER_IMAGE_PREFIX, ['get', 'categoryId']],
          'icon-anchor': 'bottom',
          // Markers shrink at the zoom levels that show a whole tour.
          'icon-size': [
            'interpolate',
            ['linear'],
            ['zoom'],
            5,
            createSizeExpression(0.7),
            9,
            createSizeExpression(1),
          ],
          'symbol-sort-key': ['case', isSelected, 1, 0],
        },
      },
      ...CLUSTER_LAYERS,
    ],
  };
}

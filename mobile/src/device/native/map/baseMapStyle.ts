import type { MapViewProps } from '../../map';

const MAPBOX_STYLE_IDS = { light: 'outdoors-v12', dark: 'dark-v11' };
/** Greater zoom levels enlarge these tiles, so they need no download. */
const MAX_TILE_ZOOM = 16;
const ATTRIBUTION =
  '<a href="https://www.mapbox.com/about/maps/">© Mapbox</a> ' +
  '<a href="https://www.openstreetmap.org/copyright">© OpenStreetMap</a>';

/**
 * Mapbox draws no layer until its style has loaded. This style references no remote style, sprite,
 * glyph or TileJSON, so it loads without a network; tiles cover the background as they arrive.
 */
export function createBaseMapStyle(
  accessToken: string | null,
  colorScheme: MapViewProps['colorScheme'],
  backgroundColor: string,
): string {
  const backgroundLayer = {
    id: 'base-background',
    type: 'background',
    paint: { 'background-color': backgroundColor },
  };
  if (accessToken === null) {
    return JSON.stringify({ version: 8, sources: {}, layers: [backgroundLayer] });
  }
  const styleUrl = `https://api.mapbox.com/styles/v1/mapbox/${MAPBOX_STYLE_IDS[colorScheme]}`;
  const tiles = [`${styleUrl}/tiles/512/{z}/{x}/{y}@2x?access_token=${accessToken}`];
  return JSON.stringify({
    version: 8,
    sources: {
      'base-tiles': {
        type: 'raster',
        tiles,
        tileSize: 512,
        maxzoom: MAX_TILE_ZOOM,
        attribution: ATTRIBUTION,
      },
    },
    layers: [backgroundLayer, { id: 'base-tiles', type: 'raster', source: 'base-tiles' }],
  });
}

export { MARKER_SIZE } from './iconMetrics';
export * from './MapCanvas';
export { MARKER_IMAGES } from './mapImages';
export * from './MapLabel';
export * from './pinSource';
export * from './projection';
export * from './routeSources';
export * from './useMapCamera';

// Shared with the script that generates mobile/assets/map. Sizes are in dp.
export const ICON_PIXEL_RATIO = 3;
/** The tip of a marker is at its bottom center. */
export const MARKER_SIZE = { width: 38, height: 46 } as const;
export const DIGIT_SIZE = { width: 8, height: 12 } as const;

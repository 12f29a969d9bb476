// Text limits count Unicode code points.
export const MAX_PROJECT_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2_000;
export const MAX_MEMO_LENGTH = 2_000;
export const MAX_TITLE_LENGTH = 200;

export const MAX_BATCH_SIZE = 500;
export const POINT_PAGE_SIZE = 5_000;
export const MAX_DELETION_PROJECT_COUNT = 10_000;
export const MAX_JSON_BYTES = 8 * 1024 * 1024;
export const MAX_FILE_BYTES = 20 * 1024 * 1024;

export const MAX_PHOTO_COUNT = 10;
export const MAX_PHOTO_EDGE_PX = 1_920;
export const PHOTO_JPEG_QUALITY = 0.8;

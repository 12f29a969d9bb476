// Every path is absolute, without a `file://` scheme and without percent-encoding.

export interface FileSystem {
  /** Persistent app storage. On iOS its path changes when the app is updated. */
  readonly storageDirectory: string;
  /** The system can empty it at any time. */
  readonly cacheDirectory: string;
  /** Creates missing parents. Succeeds if the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** `destinationPath` must not exist, and its directory must. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** `destinationPath` must not exist, and its directory must. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory recursively. Succeeds if the path does not exist. */
  deletePath(path: string): Promise<void>;
  /** Resolves to null if the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Reads the whole file, or at most `maxByteCount` leading bytes. */
  readBytes(path: string, maxByteCount?: number): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Appends UTF-8 text. Creates the file if it does not exist. */
  appendText(path: string, text: string): Promise<void>;
  getFreeSpaceBytes(): Promise<number>;
  /** Returns a URI that `Image` can load. */
  getFileUri(path: string): Promise<string>;
}

export type ImageSource = 'camera' | 'gallery';

export interface PickedImage {
  /** A temporary copy that the app may move. */
  path: string;
  takenAtMs: number | null;
}

export type ImagePickerResult =
  | { status: 'picked'; images: PickedImage[] }
  | { status: 'cancelled' | 'permission_denied' | 'camera_unavailable' };

export interface ImagePicker {
  /** `selectionLimit` is at least 1. Some galleries ignore it. */
  pickImages(source: ImageSource, selectionLimit: number): Promise<ImagePickerResult>;
}

export interface ResizeOptions {
  maxEdgePx: number;
  /** JPEG quality from 0 to 1. */
  quality: number;
}

export interface ResizedImage {
  /** A new file in the cache directory. */
  path: string;
  width: number;
  height: number;
}

export interface ImageResizer {
  /**
   * Encodes an upright JPEG without EXIF, with transparent pixels white, and never scales up.
   * Rejects if decoding fails.
   */
  resizeImage(sourcePath: string, options: ResizeOptions): Promise<ResizedImage>;
}

export interface PickedDocument {
  /** A temporary copy that the app may move. */
  path: string;
  fileName: string | null;
}

export interface DocumentPicker {
  /** Resolves to null on cancellation. Some providers ignore `mimeTypes`. */
  pickDocument(mimeTypes: readonly string[]): Promise<PickedDocument | null>;
}

export interface PdfRenderer {
  /** Resolves to the path of a new PNG file in the cache directory. */
  renderFirstPage(pdfPath: string): Promise<string>;
}

export interface ShareSheet {
  /** `path` is in the cache directory; its base name is the shared name. Resolves on cancellation. */
  shareFile(path: string, mimeType: string): Promise<void>;
}

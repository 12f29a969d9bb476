export const ENVIRONMENT_PATH = '/environment.json';
export const CALLBACK_PATH = '/callback.html';
export const PDF_ASSETS_PATH = '/pdfjs';
export const AUTHORIZATION_CHANNEL_NAME = 'ovoo-authorization';

/** Served at `ENVIRONMENT_PATH`, so one build of the preview works with any server. */
export interface PreviewEnvironment {
  apiUrl: string;
  isFakeServer: boolean;
}

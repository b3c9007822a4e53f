import { HOST, PORTS } from './emulatorSettings.mjs';

export const DEV_SERVER_URL = `http://${HOST}:${PORTS.devServer}`;
export const MEDIA_BASE_URL = `${DEV_SERVER_URL}/media`;

/** Returns the URL of dev/media/<fileName>, as if `uploaderId` had uploaded it. */
export function getDemoMediaUrl(uploaderId, fileName) {
  return `${MEDIA_BASE_URL}/${uploaderId}/demo-${fileName}`;
}

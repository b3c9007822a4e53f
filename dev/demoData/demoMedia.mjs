import { HOST, PORTS } from '../emulatorSettings.mjs';

export const MEDIA_BASE_URL = `http://${HOST}:${PORTS.devServer}/media`;

/** Returns the URL of dev/media/<fileName>, as if `uploaderId` had uploaded it. */
export function getDemoMediaUrl(uploaderId, fileName) {
  return `${MEDIA_BASE_URL}/${uploaderId}/demo-${fileName}`;
}

import { HOST, PORTS } from '../emulatorSettings.mjs';

/** Returns the URL of dev/media/<fileName>, as if `uploaderId` had uploaded it. */
export function getDemoMediaUrl(uploaderId, fileName) {
  return `http://${HOST}:${PORTS.devServer}/media/${uploaderId}/demo-${fileName}`;
}

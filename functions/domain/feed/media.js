import { AppError } from '../AppError.js';

const MEGABYTE = 1024 * 1024;
const SIZE_LIMITS = {
  photo: { reason: 'photoTooLarge', limit: 10 },
  video: { reason: 'videoTooLarge', limit: 50 },
};

export const MAX_VIDEO_SECONDS = 60;

export function assertDurationAllowed({ mediaType, durationSeconds }) {
  if (mediaType === 'video' && durationSeconds > MAX_VIDEO_SECONDS) {
    throw new AppError('videoTooLong', `Video too long: durationSeconds=${durationSeconds}`, {
      values: { limit: MAX_VIDEO_SECONDS },
    });
  }
}

export function assertSizeAllowed({ mediaType, byteCount }) {
  const { reason, limit } = SIZE_LIMITS[mediaType];
  if (byteCount > limit * MEGABYTE) {
    throw new AppError(reason, `File too large: mediaType=${mediaType}, byteCount=${byteCount}`, {
      values: { limit },
    });
  }
}

/** True when the path of `url` ends with `/<uploaderId>/<file id>`. */
export function isUploadedBy(url, uploaderId) {
  return url.match(/^https?:\/\/[^?#%\\\s]+\/([^/]+)\/[A-Za-z0-9][\w.-]*$/)?.[1] === uploaderId;
}

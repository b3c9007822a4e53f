import { getDemoMediaUrl } from '../devServerUrls.mjs';

const MEGABYTE = 1024 * 1024;
const PHOTO = {
  uri: getDemoMediaUrl('device', 'court-1.jpg'),
  mediaType: 'photo',
  byteCount: MEGABYTE,
};
const VIDEO = {
  uri: getDemoMediaUrl('device', 'rally.mp4'),
  mediaType: 'video',
  byteCount: 2 * MEGABYTE,
  durationSeconds: 4,
};

/** By value of the `pickedMedia` control. Sizes and durations are declared, not measured. */
export const GALLERY_FILES = {
  photo: PHOTO,
  video: VIDEO,
  longVideo: { ...VIDEO, durationSeconds: 95 },
  largeVideo: { ...VIDEO, byteCount: 80 * MEGABYTE },
  largePhoto: { ...PHOTO, byteCount: 16 * MEGABYTE },
  cancel: null,
};

/** The dev server serves every file, so a `uri` is already durable and nothing needs deleting. */
export function createFakeMediaFiles(controls) {
  return {
    async pick({ mediaType }) {
      const file = GALLERY_FILES[controls.getState().pickedMedia];
      return mediaType === 'photo' && file?.mediaType === 'video' ? PHOTO : file;
    },
    compress: async (file) => file,
    persist: async (file) => file,
    async remove() {},
    async removeAll() {},
  };
}

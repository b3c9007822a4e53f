import { AppError } from '@rebond/functions/domain/AppError';
import { MEDIA_BASE_URL } from '../devServerUrls.mjs';
import { fetchOrThrow } from './devServer';

const CONTENT_TYPES = { photo: 'image/jpeg', video: 'video/mp4' };
const STEP_COUNT = 10;
const STEP_DURATION_MS = 30;
const SLOW_STEP_DURATION_MS = 800;
const FAILING_STEP = 5;

export function createFakeMediaStore(controls) {
  /** Reads the controls at each step, so that a change interrupts an upload in progress. */
  async function simulateTransfer(path, onProgress) {
    for (let step = 1; step < STEP_COUNT; step += 1) {
      const { isOffline, mediaStoreMode } = controls.getState();
      const context = `path=${path}, isOffline=${isOffline}, mediaStoreMode=${mediaStoreMode}`;
      if (isOffline || (mediaStoreMode === 'failing' && step >= FAILING_STEP)) {
        throw new AppError('uploadFailed', `Upload failed: ${context}`);
      }
      if (mediaStoreMode === 'refusing') {
        throw new AppError('uploadRefused', `Upload refused: ${context}`);
      }
      const durationMs = mediaStoreMode === 'slow' ? SLOW_STEP_DURATION_MS : STEP_DURATION_MS;
      await new Promise((resolve) => setTimeout(resolve, durationMs));
      onProgress(step / STEP_COUNT);
    }
  }

  return {
    async upload({ uri, mediaType, path }, onProgress) {
      await simulateTransfer(path, onProgress);
      const url = `${MEDIA_BASE_URL}/${path}`;
      try {
        const source = await fetchOrThrow(uri);
        await fetchOrThrow(url, {
          method: 'PUT',
          headers: { 'Content-Type': CONTENT_TYPES[mediaType] },
          body: await source.arrayBuffer(),
        });
      } catch (cause) {
        throw new AppError('uploadFailed', `Upload failed: path=${path}`, { cause });
      }
      onProgress(1);
      return url;
    },
    async remove(url) {
      if (controls.getState().isOffline) {
        throw new AppError('offline', `Media removal failed: url=${url}, isOffline=true`);
      }
      if (!url.startsWith(`${MEDIA_BASE_URL}/`)) {
        throw new Error(`URL is outside the media store: url=${url}`);
      }
      await fetchOrThrow(url, { method: 'DELETE' });
    },
  };
}

import { DEV_SERVER_URL, MEDIA_BASE_URL } from '../devServerUrls.mjs';

export const fakeServices = {
  pushSender: {
    async send({ tokens, message }) {
      await fetch(`${DEV_SERVER_URL}/push`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ tokens, message }),
      });
      return { invalidTokens: [] };
    },
  },
  mediaRemover: {
    async remove(url) {
      const mediaPath = url.split('/').slice(-2).join('/');
      await fetch(`${MEDIA_BASE_URL}/${mediaPath}`, { method: 'DELETE' });
    },
  },
};

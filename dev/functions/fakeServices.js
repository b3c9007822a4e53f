import { HOST, PORTS } from '../emulatorSettings.mjs';

const DEV_SERVER_URL = `http://${HOST}:${PORTS.devServer}`;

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
      await fetch(`${DEV_SERVER_URL}/media/${mediaPath}`, { method: 'DELETE' });
    },
  },
};

import { AppError } from '@rebond/functions/domain/AppError';
import { postToDevServer } from './devServer';

const TOKEN_STORAGE_KEY = 'rebond.devPushToken';
const POLL_INTERVAL_MS = 1000;

async function loadToken(storage) {
  const storedToken = await storage.getItem(TOKEN_STORAGE_KEY);
  const token = storedToken ?? `fake-token-${Math.random().toString(36).slice(2)}`;
  await storage.setItem(TOKEN_STORAGE_KEY, token);
  return token;
}

/** Polls the dev server, which queues this device's messages while it is offline. */
export function createFakePushService({ controls, storage }) {
  const tokenPromise = loadToken(storage);
  const listeners = new Set();

  async function deliverMessages() {
    if (listeners.size === 0 || controls.getState().isOffline) {
      return;
    }
    // The next poll retries when the dev server is unreachable.
    const messages = await postToDevServer(`/push/${await tokenPromise}/deliveries`, {}).catch(
      () => [],
    );
    for (const message of messages) {
      controls.recordEvent('pushReceived', message);
      listeners.forEach((listener) => listener(message));
    }
  }

  setInterval(deliverMessages, POLL_INTERVAL_MS);

  return {
    async register() {
      if (controls.getState().isOffline) {
        throw new AppError('offline', 'Push registration failed: isOffline=true');
      }
      return tokenPromise;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async sendTestMessage() {
      await postToDevServer('/push', {
        tokens: [await tokenPromise],
        message: {
          id: `test-${Date.now()}`,
          title: 'Test message',
          body: 'Tap to open the ranking.',
          path: '/ranking',
        },
      });
    },
  };
}

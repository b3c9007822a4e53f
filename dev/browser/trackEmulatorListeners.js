// The Firestore emulator keeps the listeners of a closed browser connection and reruns them on every
// write, so each reload slows it down. It forgets only a listener that the client removes. This
// module follows the SDK's WebChannel requests, and removes what remains when a connection ends.

const LISTEN_PATH = '/Listen/channel';

/** Returns `releaseListeners()`, which also runs when the page unloads or the SDK disconnects. */
export function trackEmulatorListeners() {
  const originalFetch = window.fetch.bind(window);
  const originalSendBeacon = navigator.sendBeacon.bind(navigator);
  const targets = new Map();
  let lastRequest = null;
  let sessionId = null;

  function recordRequest(url, form) {
    const messageCount = Number(form.get('count'));
    lastRequest = { url, nextOffset: Number(form.get('ofs')) + messageCount };
    for (let index = 0; index < messageCount; index += 1) {
      const { database, addTarget, removeTarget } = JSON.parse(form.get(`req${index}___data__`));
      if (addTarget) {
        targets.set(addTarget.targetId, database);
      } else {
        targets.delete(removeTarget);
      }
    }
  }

  async function releaseListeners() {
    if (targets.size === 0) {
      return;
    }
    const body = new URLSearchParams({ count: targets.size, ofs: lastRequest.nextOffset });
    [...targets].forEach(([removeTarget, database], index) =>
      body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget })),
    );
    targets.clear();
    const url = new URL(lastRequest.url);
    url.searchParams.set('SID', sessionId);
    url.searchParams.set('RID', Number(url.searchParams.get('RID')) + 1);
    await originalFetch(url, { method: 'POST', body, keepalive: true }).catch(() => {});
  }

  window.fetch = async (resource, options) => {
    if (resource.url?.includes(LISTEN_PATH)) {
      sessionId = new URL(resource.url).searchParams.get('SID');
      if (resource.method === 'POST') {
        recordRequest(resource.url, new URLSearchParams(await resource.clone().text()));
      }
    }
    return originalFetch(resource, options);
  };

  // The SDK ends a connection with a beacon.
  navigator.sendBeacon = (url, data) => {
    const release = url.includes(LISTEN_PATH) ? releaseListeners() : Promise.resolve();
    release.then(() => originalSendBeacon(url, data));
    return true;
  };

  window.addEventListener('pagehide', releaseListeners);
  return releaseListeners;
}

import { DEV_SERVER_URL } from '../devServerUrls.mjs';

export async function fetchOrThrow(url, options) {
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new Error(`Request failed: url=${url}, status=${response.status}`);
  }
  return response;
}

export async function postToDevServer(path, body) {
  const response = await fetchOrThrow(`${DEV_SERVER_URL}${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  return response.json();
}

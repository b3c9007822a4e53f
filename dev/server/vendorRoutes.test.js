import { once } from 'node:events';
import express from 'express';
import { mediaRoutes } from './mediaRoutes.mjs';
import { pushRoutes } from './pushRoutes.mjs';

let server;

beforeAll(async () => {
  server = express().use(mediaRoutes, pushRoutes).listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterAll(() => server.close());

const sendRequest = (path, options) =>
  fetch(`http://127.0.0.1:${server.address().port}${path}`, options);

const uploadFile = (path, body) =>
  sendRequest(path, { method: 'PUT', headers: { 'Content-Type': 'video/mp4' }, body });

const sendPush = (token, message) =>
  sendRequest('/push', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ tokens: [token], message }),
  });

const fetchDeliveries = async (token) =>
  (await sendRequest(`/push/${token}/deliveries`, { method: 'POST' })).json();

test('serves a byte range of an uploaded file', async () => {
  await uploadFile('/media/user/clip', '0123456789');
  const response = await sendRequest('/media/user/clip', { headers: { Range: 'bytes=2-4' } });
  expect([response.status, await response.text()]).toEqual([206, '234']);
});

test('answers 404 for a deleted file', async () => {
  await uploadFile('/media/user/deleted', 'content');
  await sendRequest('/media/user/deleted', { method: 'DELETE' });
  expect((await sendRequest('/media/user/deleted')).status).toBe(404);
});

test('serves a demo picture under any owner', async () => {
  const response = await sendRequest('/media/any-owner/demo-logo-1.png', { method: 'HEAD' });
  expect(response.headers.get('Content-Type')).toBe('image/png');
});

test('delivers a push message once', async () => {
  await sendPush('first-token', { id: 'invite' });
  expect(await fetchDeliveries('first-token')).toEqual([{ id: 'invite' }]);
  expect(await fetchDeliveries('first-token')).toEqual([]);
});

test('delivers a push message to no other token', async () => {
  await sendPush('second-token', { id: 'invite' });
  expect(await fetchDeliveries('third-token')).toEqual([]);
});

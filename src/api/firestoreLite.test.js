import { initializeApp } from 'firebase/app';
import { getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { getErrorReason, isTransientError } from './errors';
import { commitUpdate } from './firestoreLite';

// The SDK logs each failed request.
setLogLevel('silent');

const firebase = { firestoreLite: getFirestore(initializeApp({ projectId: 'demo-test' })) };
const fetchMock = jest.spyOn(global, 'fetch');

const getUpdateError = () => commitUpdate(firebase, 'items/item', {}).catch((error) => error);
const respondWithStatus = (status) => fetchMock.mockResolvedValue(new Response('{}', { status }));

test('a network failure is transient', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));
  expect(isTransientError(await getUpdateError())).toBe(true);
});

test.each([401, 409, 429, 499, 500, 502, 503, 504])('status %i is transient', async (status) => {
  respondWithStatus(status);
  expect(isTransientError(await getUpdateError())).toBe(true);
});

test('a refusal by the rules is forbidden', async () => {
  respondWithStatus(403);
  expect(getErrorReason(await getUpdateError())).toBe('forbidden');
});

import { onlineManager, QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { createQueryClient } from './createQueryClient';
import { createLiveQueryOptions } from './liveQueries';

const queryKey = ['match'];
let queryClient;
let listeners;

function observe() {
  const watch = (onData, onError) => {
    const listener = { onData, onError, close: jest.fn() };
    listeners.push(listener);
    return listener.close;
  };
  const observer = new QueryObserver(queryClient, createLiveQueryOptions({ queryKey, watch }));
  return { observer, unsubscribe: observer.subscribe(() => {}) };
}

async function observeUntilLoaded() {
  const subscription = observe();
  listeners.at(-1).onData('first');
  await waitFor(() => expect(queryClient.getQueryData(queryKey)).toBe('first'));
  return subscription;
}

beforeEach(() => {
  onlineManager.setOnline(true);
  queryClient = createQueryClient({ reportError: jest.fn() });
  listeners = [];
});

afterEach(() => queryClient.clear());

test('writes later snapshots to the cache', async () => {
  await observeUntilLoaded();
  listeners[0].onData('second');
  expect(queryClient.getQueryData(queryKey)).toBe('second');
});

test('shares one listener between observers', async () => {
  await observeUntilLoaded();
  observe();
  expect(listeners).toHaveLength(1);
});

test('closes the listener with the last observer', async () => {
  const { unsubscribe } = await observeUntilLoaded();
  unsubscribe();
  expect(listeners[0].close).toHaveBeenCalled();
});

test('shows cached data while it opens a listener', () => {
  queryClient.setQueryData(queryKey, 'cached');
  const { observer } = observe();
  expect(observer.getCurrentResult().data).toBe('cached');
  expect(listeners).toHaveLength(1);
});

test('drops the data when the rules refuse the listener', async () => {
  await observeUntilLoaded();
  listeners[0].onError({ code: 'permission-denied' });
  expect(queryClient.getQueryState(queryKey)).toMatchObject({ status: 'error', data: undefined });
});

import { act, renderHook } from '@testing-library/react-native';
import { CACHE_STORAGE_NAME } from '../../../api/cachePersistence';
import { createScopedStorage } from '../../../api/scopedStorage';
import { ServicesProvider } from '../../../services/ServicesProvider';
import { createTestServices } from '../../../testing/createTestServices';
import { useRevokedSessionCleanup } from './useRevokedSessionCleanup';

/** Stores `storedNames` for Camille, goes through `userIds`, and resolves her unsent scores. */
async function runSessions(storedNames, userIds) {
  const services = createTestServices();
  const accountStorage = createScopedStorage(services.storage, 'camille');
  await Promise.all(storedNames.map((name) => accountStorage.write(name, 'stored')));

  const { rerender } = renderHook(useRevokedSessionCleanup, {
    initialProps: { isLoaded: false, userId: null },
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  for (const userId of userIds) {
    rerender({ isLoaded: true, userId });
    await act(async () => {});
  }
  return accountStorage.read('scoreQueue');
}

test('erases an account whose session was revoked while the app was closed', async () => {
  expect(await runSessions([CACHE_STORAGE_NAME, 'scoreQueue'], [null])).toBeNull();
});

test('keeps the unsent scores of an account that signed out earlier', async () => {
  expect(await runSessions(['scoreQueue'], [null])).toBe('stored');
});

test('keeps the unsent scores during a sign-out', async () => {
  expect(await runSessions([CACHE_STORAGE_NAME, 'scoreQueue'], ['camille', null])).toBe('stored');
});

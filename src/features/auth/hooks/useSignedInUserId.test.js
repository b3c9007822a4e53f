import { act, renderHookAsync } from '@testing-library/react-native';
import { ServicesProvider } from '../../../services/ServicesProvider';
import { createTestServices } from '../../../testing/createTestServices';
import { watchSignedInUser } from '../api/session';
import { useSignedInUserId } from './useSignedInUserId';

jest.mock('../api/session', () => ({ watchSignedInUser: jest.fn() }));

async function startApp(services) {
  const wrapper = ({ children }) => (
    <ServicesProvider services={services}>{children}</ServicesProvider>
  );
  const { result } = await renderHookAsync(useSignedInUserId, { wrapper });
  return result;
}

function reportUser(user) {
  const [, onUser] = watchSignedInUser.mock.lastCall;
  return act(async () => onUser(user));
}

async function createSignedInServices() {
  const services = createTestServices();
  await startApp(services);
  await reportUser({ uid: 'camille' });
  return services;
}

test('a restart returns the last account before Firebase has verified it', async () => {
  const result = await startApp(await createSignedInServices());
  expect(result.current).toEqual({ isLoaded: false, userId: 'camille' });
});

test('a session that Firebase refuses replaces the last account', async () => {
  const result = await startApp(await createSignedInServices());
  await reportUser(null);
  expect(result.current).toEqual({ isLoaded: true, userId: null });
});

test('a restart after a sign-out returns no account', async () => {
  const services = await createSignedInServices();
  await reportUser(null);
  const result = await startApp(services);
  expect(result.current).toEqual({ isLoaded: false, userId: null });
});

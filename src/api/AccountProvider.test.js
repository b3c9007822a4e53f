import { renderHookAsync } from '@testing-library/react-native';
import { ServicesProvider } from '../services/ServicesProvider';
import { createTestServices } from '../testing/createTestServices';
import { AccountProvider, useAccount } from './AccountProvider';

test('stores nothing once the session has ended', async () => {
  const services = createTestServices();
  const wrapper = ({ children }) => (
    <ServicesProvider services={services}>
      <AccountProvider userId="camille">{children}</AccountProvider>
    </ServicesProvider>
  );
  const { result, unmountAsync } = await renderHookAsync(useAccount, { wrapper });
  await unmountAsync();

  await result.current.accountStorage.write('scoreQueue', []);
  await jest.runOnlyPendingTimersAsync();
  expect(await services.storage.getAllKeys()).toEqual([]);
});

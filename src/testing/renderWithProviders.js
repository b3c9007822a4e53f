import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createUserDocument } from '@rebond/functions/domain/profile';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { AccountContext } from '../api/AccountProvider';
import { createQueryClient } from '../api/createQueryClient';
import { createScopedStorage } from '../api/scopedStorage';
import { OverlayProvider } from '../components';
import { CurrentPlayerContext } from '../features/players/hooks/useCurrentPlayer';
import { i18n } from '../i18n';
import { PreferencesContext } from '../preferences/PreferencesProvider';
import { ServicesProvider } from '../services/ServicesProvider';
import { ThemeProvider } from '../theme';
import { createTestServices } from './createTestServices';

const Stack = createNativeStackNavigator();

export function buildPlayer({ id = 'camille', ...overrides } = {}) {
  const profile = {
    displayName: 'Camille Martin',
    level: 4,
    side: 'right',
    region: 'Auvergne-Rhône-Alpes',
    homeClubId: null,
  };
  const user = createUserDocument({ userId: id, profile, position: null, currentTime: 0 });
  return { id, ...user, ...overrides };
}

function createTestQueryClient(crashReporter, cachedData) {
  const queryClient = createQueryClient(crashReporter);
  queryClient.setDefaultOptions({
    queries: { staleTime: Infinity, gcTime: Infinity, retry: false },
    mutations: { networkMode: 'always', gcTime: Infinity },
  });
  cachedData.forEach(([queryKey, data]) => queryClient.setQueryData(queryKey, data));
  return queryClient;
}

/**
 * Renders `element` as a screen of the signed-in `player`. `cachedData` lists `[queryKey, data]`
 * pairs. The phone is offline unless `isOnline` is set, so no query reaches Firebase; a test that
 * sets it mocks the feature's `api` module.
 */
export async function renderWithProviders(element, options = {}) {
  const { player = buildPlayer(), cachedData = [], isOnline = false, language = 'en' } = options;
  const services = createTestServices(options.services);
  const queryClient = createTestQueryClient(services.crashReporter, cachedData);
  const accountStorage = createScopedStorage(services.storage, player.id);
  const account = { userId: player.id, firebase: services.firebase, accountStorage };
  const preferences = { appearance: 'light', language, updatePreferences: jest.fn() };
  onlineManager.setOnline(isOnline);
  await i18n.changeLanguage(language);

  const wrapper = ({ children }) => (
    <ServicesProvider services={services}>
      <PreferencesContext value={preferences}>
        <ThemeProvider appearance={preferences.appearance}>
          <OverlayProvider>
            <AccountContext value={account}>
              <QueryClientProvider client={queryClient}>
                <CurrentPlayerContext value={player}>
                  <NavigationContainer>
                    <Stack.Navigator screenOptions={{ headerShown: false }}>
                      <Stack.Screen name="Test" initialParams={options.params}>
                        {() => children}
                      </Stack.Screen>
                    </Stack.Navigator>
                  </NavigationContainer>
                </CurrentPlayerContext>
              </QueryClientProvider>
            </AccountContext>
          </OverlayProvider>
        </ThemeProvider>
      </PreferencesContext>
    </ServicesProvider>
  );

  const result = render(element, { wrapper });
  await act(async () => {});
  return { ...result, services, queryClient, accountStorage, preferences };
}

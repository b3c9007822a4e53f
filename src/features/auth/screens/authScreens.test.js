import { AppError } from '@rebond/functions/domain/AppError';
import { screen, userEvent } from '@testing-library/react-native';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { playerKeys } from '../../players/hooks/playerKeys';
import { AccountStatusScreen } from './AccountStatusScreen';
import { OnboardingScreen } from './OnboardingScreen';
import { SignInScreen } from './SignInScreen';

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

test('sign-in offers a retry when Google has no network', async () => {
  const requestIdToken = () => Promise.reject(new AppError('offline', 'No network'));
  await renderWithProviders(<SignInScreen />, {
    isOnline: true,
    services: { googleSignIn: { requestIdToken } },
  });
  await pressButton('Continue with Google');
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('onboarding refuses a name of one character', async () => {
  await renderWithProviders(<OnboardingScreen />);
  await userEvent.type(screen.getByLabelText('Display name'), 'A');
  await pressButton('Continue');
  expect(await screen.findByText('Use at least 2 characters.')).toBeOnTheScreen();
});

test('a suspended account is told so', async () => {
  await renderWithProviders(<AccountStatusScreen />, {
    cachedData: [[playerKeys.own, { id: 'camille', suspendedAt: 1 }]],
  });
  expect(screen.getByText('This account is suspended')).toBeOnTheScreen();
});

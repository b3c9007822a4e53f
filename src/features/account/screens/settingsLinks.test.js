import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen, userEvent } from '@testing-library/react-native';
import { stackRoutes } from '../../../navigation/routes';
import { buildPlayer, renderWithProviders } from '../../../testing/renderWithProviders';

const Stack = createNativeStackNavigator();

function renderSettings(player) {
  return renderWithProviders(
    <Stack.Navigator initialRouteName="Settings" screenOptions={{ headerShown: false }}>
      {stackRoutes.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>,
    { player },
  );
}

test.each([
  ['Clubs', false],
  ['Become an organizer', false],
  ['My tournaments', true],
  ['Blocked players', false],
  ['Export my data', false],
  ['Terms of use', false],
  ['Privacy notice', false],
  ['Delete account', false],
])('the settings link "%s" opens its screen', async (name, isOrganizer) => {
  await renderSettings(buildPlayer({ isOrganizer }));
  await userEvent.press(screen.getByRole('button', { name }));
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

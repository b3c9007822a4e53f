import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { useOpenPath } from './useOpenPath';

const Stack = createNativeStackNavigator();
const linking = {
  prefixes: [],
  getInitialURL: () => null,
  subscribe: () => () => {},
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: { Ranking: 'ranking' } }, MatchDetail: 'matches/:matchId' },
  },
};

/** Resolves the match id or the tab of each screen in the stack. */
async function openPaths(paths) {
  const navigationRef = createNavigationContainerRef();
  let openPath;
  function Tabs() {
    openPath = useOpenPath();
    return null;
  }
  render(
    <NavigationContainer ref={navigationRef} linking={linking}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} initialParams={{ screen: 'Home' }} />
        <Stack.Screen name="MatchDetail">{() => <View />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  for (const path of paths) {
    await act(async () => openPath(path));
  }
  return navigationRef.getRootState().routes.map(({ params }) => params.matchId ?? params.screen);
}

test('another match opens above the current one', async () => {
  expect(await openPaths(['/matches/a', '/matches/b'])).toEqual(['Home', 'a', 'b']);
});

test('the current match does not open twice', async () => {
  expect(await openPaths(['/matches/a', '/matches/a'])).toEqual(['Home', 'a']);
});

test('a tab closes the screens above it', async () => {
  expect(await openPaths(['/matches/a', '/ranking'])).toEqual(['Ranking']);
});

test('an unknown path changes nothing', async () => {
  expect(await openPaths(['/future/screen'])).toEqual(['Home']);
});

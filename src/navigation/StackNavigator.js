import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useServices } from '../services/ServicesProvider';
import { useTheme } from '../theme';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = { headerShown: false, orientation: 'portrait' };

/** A root stack that starts on the first of `routes`. `children` are drawn above it. */
export function StackNavigator({ routes, linking, children }) {
  const { splashScreen } = useServices();
  const { colors, isDark } = useTheme();
  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={splashScreen.hide}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {routes.map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}

import { useFonts } from 'expo-font';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useQueryManagers } from './api/useQueryManagers';
import { ErrorBoundary, OverlayProvider } from './components';
import { RootNavigator } from './navigation/RootNavigator';
import { PreferencesProvider, usePreferences } from './preferences/PreferencesProvider';
import { ServicesProvider } from './services/ServicesProvider';
import { fontAssets, ThemeProvider } from './theme';

function ThemedApp({ areFontsSettled }) {
  const { appearance } = usePreferences();
  useQueryManagers();

  return (
    <ThemeProvider appearance={appearance}>
      <ErrorBoundary>
        <OverlayProvider>{areFontsSettled && <RootNavigator />}</OverlayProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

/** @param {{ services: import('./services/interfaces').Services }} props */
export function App({ services }) {
  // The fonts load while the preferences are read.
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  return (
    <ServicesProvider services={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <PreferencesProvider>
              <ThemedApp areFontsSettled={areFontsLoaded || Boolean(fontError)} />
            </PreferencesProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

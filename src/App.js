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

function ThemedApp() {
  const { appearance } = usePreferences();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  useQueryManagers();

  return (
    <ThemeProvider appearance={appearance}>
      <ErrorBoundary>
        <OverlayProvider>{(areFontsLoaded || fontError) && <RootNavigator />}</OverlayProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

/** @param {{ services: import('./services/interfaces').Services }} props */
export function App({ services }) {
  return (
    <ServicesProvider services={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <PreferencesProvider>
              <ThemedApp />
            </PreferencesProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

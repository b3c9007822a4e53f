import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Sets the status bar style while the screen is focused. The last one mounted wins. */
export function FocusedStatusBar({ isOnDarkBackground }) {
  const isFocused = useIsFocused();
  return isFocused ? (
    <StatusBar barStyle={isOnDarkBackground ? 'light-content' : 'dark-content'} />
  ) : null;
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** While the screen is focused, Android's back button calls `onBack`, if any, instead of leaving. */
export function useHardwareBack(onBack) {
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack?.();
        return Boolean(onBack);
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}

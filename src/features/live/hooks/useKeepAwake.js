import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../../../services/ServicesProvider';

export function useKeepAwake() {
  const { keepAwake } = useServices();
  useFocusEffect(useCallback(() => keepAwake.activate(), [keepAwake]));
}

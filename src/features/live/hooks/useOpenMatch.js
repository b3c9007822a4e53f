import { useNavigation } from '@react-navigation/native';

/** Returns the function that leaves a live screen for its match, without opening it twice. */
export function useOpenMatch(matchId) {
  const navigation = useNavigation();

  return function openMatch() {
    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute?.name === 'MatchDetail' && previousRoute.params.matchId === matchId) {
      navigation.goBack();
    } else {
      navigation.replace('MatchDetail', { matchId });
    }
  };
}

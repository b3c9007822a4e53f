import {
  getActionFromState,
  getStateFromPath,
  LinkingContext,
  useNavigation,
} from '@react-navigation/native';
import { useCallback, useContext } from 'react';

function isSameScreen(route, { name, params }) {
  return (
    route.name === name &&
    Object.entries(params).every(([key, value]) => route.params?.[key] === value)
  );
}

/** Returns `openPath(path)`, which opens a deep link path above the current screen of the root stack. */
export function useOpenPath() {
  const navigation = useNavigation();
  const config = useContext(LinkingContext).options?.config;

  return useCallback(
    (path) => {
      // A newer server may send a path that this version has no screen for.
      const state = getStateFromPath(path, config);
      if (!state) {
        return;
      }
      const action = getActionFromState(state, config);
      const target = action.payload;
      if (target.pop) {
        navigation.dispatch(action);
      } else if (!isSameScreen(navigation.getState().routes.at(-1), target)) {
        // Navigating would replace the params of an open screen of the same name.
        navigation.push(target.name, target.params);
      }
    },
    [config, navigation],
  );
}

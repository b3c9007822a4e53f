import { createContext, useContext } from 'react';
import { GUTTER } from '../../theme';

/** True inside a container that already applies the horizontal gutter. */
export const HasGutterContext = createContext(false);

/** Returns the style that extends a view to the screen edges. */
export function useFullWidthStyle() {
  return { marginHorizontal: useContext(HasGutterContext) ? -GUTTER : 0 };
}

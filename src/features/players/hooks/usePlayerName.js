import { DELETED_PLAYER_NAMES } from '@rebond/functions/domain/notifications';
import { useFormat } from '../../../i18n/useFormat';

const LOADING_NAME = '…';

const NAME_FORMATS = {
  full: (words) => words.join(' '),
  first: ([firstName]) => firstName,
  short: ([firstName, ...otherNames]) =>
    otherNames.length === 0 ? firstName : `${firstName} ${[...otherNames.pop()][0]}.`,
};

/** Returns `getPlayerName(player, format)`: "Léo Bernard" (full), "Léo B." (short) or "Léo" (first). */
export function usePlayerName() {
  const { language } = useFormat();

  return function getPlayerName(player, format = 'full') {
    if (player.isLoading) {
      return LOADING_NAME;
    }
    if (!player.displayName) {
      return DELETED_PLAYER_NAMES[language];
    }
    return NAME_FORMATS[format](player.displayName.trim().split(/\s+/));
  };
}

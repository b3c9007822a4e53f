import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { usePlayerName } from '../hooks/usePlayerName';
import { PlayerAvatar } from './PlayerAvatar';

/** A player's avatar and name over their level, side and points, or over `subtitle`. */
export function PlayerRow({ player, subtitle, ...rowProps }) {
  const { t } = useTranslation();
  const { formatLevel, formatNumber } = useFormat();
  const getPlayerName = usePlayerName();
  const summary =
    player.displayName &&
    t('players.summary', {
      level: formatLevel(player.level),
      side: t(`players.sides.${player.side}`),
      points: formatNumber(player.points),
    });

  return (
    <ListRow
      leading={<PlayerAvatar player={player} size={44} />}
      title={getPlayerName(player)}
      subtitle={subtitle ?? summary}
      {...rowProps}
    />
  );
}

import { createPointsChange } from '@rebond/functions/domain/history/playerResult';
import { getTeam } from '@rebond/functions/domain/matches/lineup';
import { calculatePointsResult } from '@rebond/functions/domain/ranking/pointsResult';

/**
 * Describes the points of a match for `userId`, or for a spectator, for one of the winners. `teams`
 * starts with that player's team. `changes` holds their points change, or that of a win and that of
 * a loss while there is no result. Returns null while a player's points are unknown.
 */
export function getStakes(match, playersByTeam, userId) {
  const ownTeam = getTeam(match, userId);
  const teams = (ownTeam ?? match.winner) === 'B' ? ['B', 'A'] : ['A', 'B'];
  const players = Object.values(playersByTeam).flat();
  if (!match.pointsResult && players.some((player) => player?.points === undefined)) {
    return null;
  }

  const playerId = ownTeam ? userId : playersByTeam[teams[0]][0].id;
  const getPoints = (id) => players.find((player) => player.id === id).points;
  const changes = (match.winner ? [match.winner] : teams).map((winner) => {
    const pointsResult =
      match.pointsResult ?? calculatePointsResult({ ...match, winner }, getPoints);
    return createPointsChange({ ...match, winner, pointsResult }, playerId, {});
  });
  return { teams, changes, isPlayer: ownTeam !== null };
}

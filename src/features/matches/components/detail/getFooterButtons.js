import { getTeam, SLOT_INDEXES } from '@rebond/functions/domain/matches/lineup';
import { getMatchWinner } from '@rebond/functions/domain/score';

function getScoreButtonName(match, sets) {
  if (match.state === 'disputed') {
    return 'correctScore';
  }
  if (getMatchWinner(sets)) {
    return 'reviewScore';
  }
  return sets.length > 0 ? 'continueScore' : 'enterScore';
}

/**
 * Returns the buttons of the detail screen's footer as `{ name, onPress }`, with the main one last.
 * `name` is a key under `matches.actions`.
 */
export function getFooterButtons({ match, userId, queuedEntry, actions, onDispute }) {
  const { can } = actions;
  if (can('accept')) {
    return [
      { name: 'decline', onPress: actions.declineInvitation },
      { name: 'accept', onPress: actions.acceptInvitation },
    ];
  }
  if (can('join')) {
    return [{ name: 'join', onPress: () => actions.joinMatch(match.openSlotIndexes[0]) }];
  }
  if (can('vote')) {
    return [
      { name: 'dispute', onPress: onDispute },
      { name: 'confirm', onPress: actions.confirmResult },
    ];
  }
  if (can('submitResult')) {
    const name = getScoreButtonName(match, (queuedEntry ?? match).sets);
    const isBlocked = queuedEntry?.isFinal || queuedEntry?.failureReason;
    return isBlocked ? [] : [{ name, onPress: actions.openScoreEntry }];
  }
  if (can('edit') && match.playerIds.length + match.openSlotIndexes.length < SLOT_INDEXES.length) {
    return [{ name: 'completeTeams', onPress: actions.openEditor }];
  }
  if (getTeam(match, userId) && match.state === 'validated') {
    return [
      { name: 'post', onPress: actions.openComposer },
      { name: 'rematch', onPress: actions.openRematch },
    ];
  }
  if (getTeam(match, userId) && match.state === 'cancelled') {
    return [{ name: 'reschedule', onPress: actions.openRematch }];
  }
  return [];
}

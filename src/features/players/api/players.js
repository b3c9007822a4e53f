import { playerSearchQuery } from '@rebond/functions/domain/queries/players';
import { callCommand } from '../../../api/callCommand';
import { fetchDocument, updateDocument, watchDocument } from '../../../api/firestore';
import { searchByName } from '../../../api/searchByName';

export function fetchUser(firebase, userId) {
  return fetchDocument(firebase, `users/${userId}`);
}

export function watchUser(firebase, userId) {
  return watchDocument(firebase, `users/${userId}`);
}

export function updateUser(firebase, userId, changes) {
  return updateDocument(firebase, `users/${userId}`, changes);
}

export function searchUsers(firebase, { queryText, region }) {
  return searchByName(firebase, playerSearchQuery, { queryText, region, nameField: 'displayName' });
}

export function watchRelations(firebase, userId) {
  return watchDocument(firebase, `relations/${userId}`);
}

export function setFollow(firebase, { targetType, targetId, isFollowing }) {
  return callCommand(firebase, 'players', 'setFollow', { targetType, targetId, isFollowing });
}

import { watchDocument } from '../../../api/firestore';

export function watchOrganizerRequest(firebase, userId) {
  return watchDocument(firebase, `organizerRequests/${userId}`);
}

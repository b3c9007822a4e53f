import { blocksByPlayerQuery } from '@rebond/functions/domain/queries/safety';
import { callCommand } from '../../../api/callCommand';
import { fetchPage } from '../../../api/firestore';

export function sendReport(firebase, report) {
  return callCommand(firebase, 'safety', 'sendReport', report);
}

export function setBlock(firebase, { userId, isBlocked }) {
  return callCommand(firebase, 'safety', 'setBlock', { userId, isBlocked });
}

export function fetchBlocksPage(firebase, userId, cursor) {
  return fetchPage(firebase, blocksByPlayerQuery, { userId }, { cursor });
}

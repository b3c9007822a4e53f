import { announceLiveSession } from './announceLiveSession.js';
import { expireLiveSessions } from './expireLiveSessions.js';
import { recountViewers } from './recountViewers.js';
import { startLiveSession } from './startLiveSession.js';

export const live = {
  commands: { startLiveSession, recountViewers },
  jobs: { expireLiveSessions },
  triggers: { announceLiveSession },
};

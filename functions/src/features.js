import { account } from './account/index.js';
import { clubs } from './clubs/index.js';
import { feed } from './feed/index.js';
import { live } from './live/index.js';
import { matches } from './matches/index.js';
import { notifications } from './notifications/index.js';
import { players } from './players/index.js';
import { ranking } from './ranking/index.js';
import { safety } from './safety/index.js';
import { schedule } from './schedule/index.js';
import { tournamentEditor } from './tournamentEditor/index.js';
import { tournaments } from './tournaments/index.js';

/** A feature is `{ commands, jobs, triggers }`, each an object keyed by name. */
export const features = {
  account,
  clubs,
  feed,
  live,
  matches,
  notifications,
  players,
  ranking,
  safety,
  schedule,
  tournamentEditor,
  tournaments,
};

import { accountFeature } from './account';
import { clubsFeature } from './clubs';
import { feedFeature } from './feed';
import { historyFeature } from './history';
import { liveFeature } from './live';
import { matchesFeature } from './matches';
import { notificationsFeature } from './notifications';
import { playersFeature } from './players';
import { profileFeature } from './profile';
import { rankingFeature } from './ranking';
import { safetyFeature } from './safety';
import { scheduleFeature } from './schedule';
import { tournamentDetailFeature } from './tournamentDetail';
import { tournamentEditorFeature } from './tournamentEditor';
import { tournamentMapFeature } from './tournamentMap';
import { tournamentsFeature } from './tournaments';

/**
 * A feature has `routes`, each `{ name, component, path, options }`, and may have a
 * `BackgroundTask` component that stays mounted while a player is signed in, and an `Overlay`
 * component that is drawn above every screen.
 * A route with `isPublic` also opens before sign-in.
 */
export const features = [
  accountFeature,
  clubsFeature,
  feedFeature,
  historyFeature,
  liveFeature,
  matchesFeature,
  notificationsFeature,
  playersFeature,
  profileFeature,
  rankingFeature,
  safetyFeature,
  scheduleFeature,
  tournamentDetailFeature,
  tournamentEditorFeature,
  tournamentMapFeature,
  tournamentsFeature,
];

import accountEn from '../features/account/locales/en.json';
import accountFr from '../features/account/locales/fr.json';
import authEn from '../features/auth/locales/en.json';
import authFr from '../features/auth/locales/fr.json';
import clubsEn from '../features/clubs/locales/en.json';
import clubsFr from '../features/clubs/locales/fr.json';
import feedEn from '../features/feed/locales/en.json';
import feedFr from '../features/feed/locales/fr.json';
import historyEn from '../features/history/locales/en.json';
import historyFr from '../features/history/locales/fr.json';
import liveEn from '../features/live/locales/en.json';
import liveFr from '../features/live/locales/fr.json';
import matchesEn from '../features/matches/locales/en.json';
import matchesFr from '../features/matches/locales/fr.json';
import notificationsEn from '../features/notifications/locales/en.json';
import notificationsFr from '../features/notifications/locales/fr.json';
import playersEn from '../features/players/locales/en.json';
import playersFr from '../features/players/locales/fr.json';
import profileEn from '../features/profile/locales/en.json';
import profileFr from '../features/profile/locales/fr.json';
import rankingEn from '../features/ranking/locales/en.json';
import rankingFr from '../features/ranking/locales/fr.json';
import safetyEn from '../features/safety/locales/en.json';
import safetyFr from '../features/safety/locales/fr.json';
import scheduleEn from '../features/schedule/locales/en.json';
import scheduleFr from '../features/schedule/locales/fr.json';
import tournamentDetailEn from '../features/tournamentDetail/locales/en.json';
import tournamentDetailFr from '../features/tournamentDetail/locales/fr.json';
import tournamentEditorEn from '../features/tournamentEditor/locales/en.json';
import tournamentEditorFr from '../features/tournamentEditor/locales/fr.json';
import tournamentMapEn from '../features/tournamentMap/locales/en.json';
import tournamentMapFr from '../features/tournamentMap/locales/fr.json';
import tournamentsEn from '../features/tournaments/locales/en.json';
import tournamentsFr from '../features/tournaments/locales/fr.json';
import commonEn from './locales/common.en.json';
import commonFr from './locales/common.fr.json';
import uiEn from './locales/ui.en.json';
import uiFr from './locales/ui.fr.json';

/** Each bundle has its feature's section, and may add to `errors` and `validation`. */
export const translationBundles = [
  { en: commonEn, fr: commonFr },
  { en: uiEn, fr: uiFr },
  { en: accountEn, fr: accountFr },
  { en: authEn, fr: authFr },
  { en: clubsEn, fr: clubsFr },
  { en: feedEn, fr: feedFr },
  { en: historyEn, fr: historyFr },
  { en: liveEn, fr: liveFr },
  { en: matchesEn, fr: matchesFr },
  { en: notificationsEn, fr: notificationsFr },
  { en: playersEn, fr: playersFr },
  { en: profileEn, fr: profileFr },
  { en: rankingEn, fr: rankingFr },
  { en: safetyEn, fr: safetyFr },
  { en: scheduleEn, fr: scheduleFr },
  { en: tournamentDetailEn, fr: tournamentDetailFr },
  { en: tournamentEditorEn, fr: tournamentEditorFr },
  { en: tournamentMapEn, fr: tournamentMapFr },
  { en: tournamentsEn, fr: tournamentsFr },
];

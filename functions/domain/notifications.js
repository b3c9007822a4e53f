import { clubsNotificationTypes } from './notificationTypes/clubs.js';
import { liveNotificationTypes } from './notificationTypes/live.js';
import { matchesNotificationTypes } from './notificationTypes/matches.js';
import { playersNotificationTypes } from './notificationTypes/players.js';
import { scheduleNotificationTypes } from './notificationTypes/schedule.js';

export const NOTIFICATION_CATEGORIES = [
  'invitations',
  'results',
  'tournaments',
  'followers',
  'live',
  'clubs',
];

/** By type: its settings category, its inbox icon, and its text in each language. */
export const NOTIFICATION_TYPES = {
  ...matchesNotificationTypes,
  ...scheduleNotificationTypes,
  ...playersNotificationTypes,
  ...liveNotificationTypes,
  ...clubsNotificationTypes,
};

export const DELETED_PLAYER_NAMES = { en: 'Deleted player', fr: 'Joueur supprimé' };

/** Notifications store the actor's id only, so `actor` is the current `users` document, if any. */
export function createNotificationMessage(notification, { language, actor }) {
  const actorName = actor?.displayName ?? DELETED_PLAYER_NAMES[language];
  const text = NOTIFICATION_TYPES[notification.type][language]({
    ...notification.values,
    actorName,
  });
  return { id: notification.id, path: notification.path, ...text };
}

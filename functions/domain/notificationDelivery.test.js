import { createAlertMessage, getMessageId } from './notificationDelivery.js';
import { NOTIFICATION_CATEGORIES, NOTIFICATION_TYPES } from './notifications.js';

test('a pushed reminder has the id under which the phone schedules it', () => {
  const reminder = { id: 'camille_reminder', type: 'tournamentReminder', createdAt: 5 };
  expect(getMessageId(reminder)).toBe('camille_reminder');
});

test('a message names the scheduled reminder that it supersedes', () => {
  const notification = { type: 'newFollower', values: { supersededId: 'camille_reminder' } };
  const message = createAlertMessage(notification, { language: 'en' });
  expect(message.supersededId).toBe('camille_reminder');
});

test.each(Object.entries(NOTIFICATION_TYPES))('%s has a setting that mutes it', (_name, type) => {
  expect(NOTIFICATION_CATEGORIES).toContain(type.category);
});

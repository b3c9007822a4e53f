export const clubsNotificationTypes = {};

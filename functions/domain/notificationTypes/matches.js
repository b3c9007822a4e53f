export const matchesNotificationTypes = {};

export const scheduleNotificationTypes = {};

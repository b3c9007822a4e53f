export const liveNotificationTypes = {};

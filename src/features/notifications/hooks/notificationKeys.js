export const notificationKeys = {
  inbox: ['notifications', 'inbox'],
  unread: ['notifications', 'unread'],
  settings: ['notifications', 'settings'],
  permission: ['notifications', 'permission'],
  deviceToken: ['notifications', 'deviceToken'],
};

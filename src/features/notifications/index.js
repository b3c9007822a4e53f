import { NotificationTask } from './components/NotificationTask';
import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
import { NotificationsScreen } from './screens/NotificationsScreen';

export const notificationsFeature = {
  routes: [
    { name: 'Notifications', component: NotificationsScreen, path: 'notifications' },
    {
      name: 'NotificationSettings',
      component: NotificationSettingsScreen,
      path: 'settings/notifications',
    },
  ],
  BackgroundTask: NotificationTask,
};

import { useDeviceTokenRegistration } from '../hooks/useDeviceToken';
import { useLanguageSync } from '../hooks/useLanguageSync';
import { useInboxAlerts, usePushAlerts } from '../hooks/useNotificationAlerts';
import { usePermissionPrompt } from '../hooks/useNotificationPermission';
import { useNotificationPresses } from '../hooks/useNotificationPresses';

export function NotificationTask() {
  useDeviceTokenRegistration();
  useLanguageSync();
  usePermissionPrompt();
  useInboxAlerts();
  usePushAlerts();
  useNotificationPresses();
  return null;
}

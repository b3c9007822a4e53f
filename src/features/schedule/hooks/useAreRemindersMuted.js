import { useNotificationSettingsQuery } from '../../notifications/hooks/useNotificationSettings';

/** Undefined until the settings have loaded. */
export function useAreRemindersMuted() {
  return useNotificationSettingsQuery().data?.mutedCategories.includes('tournaments');
}

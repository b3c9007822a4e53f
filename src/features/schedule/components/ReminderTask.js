import { useLocalReminders } from '../hooks/useLocalReminders';

export function ReminderTask() {
  useLocalReminders();
  return null;
}

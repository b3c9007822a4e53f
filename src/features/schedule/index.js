import { ReminderTask } from './components/ReminderTask';
import { ScheduleScreen } from './screens/ScheduleScreen';

export const scheduleFeature = {
  routes: [{ name: 'Schedule', component: ScheduleScreen, path: 'schedule' }],
  BackgroundTask: ReminderTask,
};

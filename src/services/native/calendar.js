// Only the legacy API opens the system's editor without access to the user's calendars.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { withErrorReason } from './withErrorReason';

async function addEvent({ startTime, endTime, ...details }) {
  // Before iOS 17 the editor runs in the app's process and rejects without the permission.
  if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17) {
    await requestCalendarPermissionsAsync();
  }
  const { action } = await createEventInCalendarAsync({
    ...details,
    startDate: new Date(startTime),
    endDate: new Date(endTime),
  });
  // Android always reports `done`, whether or not the event was saved.
  return action !== 'canceled';
}

export const calendar = {
  addEvent: (event) => withErrorReason('calendarUnavailable', () => addEvent(event)),
};

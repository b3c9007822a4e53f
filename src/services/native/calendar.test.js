import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { calendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const event = { title: 'Open de Lyon', startTime: 1000, endTime: 2000 };

beforeEach(() => {
  jest.clearAllMocks();
  createEventInCalendarAsync.mockResolvedValue({ action: 'saved' });
});

test('opens the editor with the dates of the event', async () => {
  await calendar.addEvent(event);
  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    title: 'Open de Lyon',
    startDate: new Date(1000),
    endDate: new Date(2000),
  });
});

test.each([
  ['saved', true],
  ['done', true],
  ['canceled', false],
])('resolves the action %s as %s', async (action, isAdded) => {
  createEventInCalendarAsync.mockResolvedValue({ action });
  await expect(calendar.addEvent(event)).resolves.toBe(isAdded);
});

test.each([
  ['16.4', 1],
  ['17.0', 0],
])('on iOS %s makes %i permission requests', async (version, requestCount) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  await calendar.addEvent(event);
  expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(requestCount);
});

test('rejects when no calendar app can be opened', async () => {
  createEventInCalendarAsync.mockRejectedValue(new Error('No Activity found'));
  await expect(calendar.addEvent(event)).rejects.toMatchObject({ reason: 'calendarUnavailable' });
});

import { EMPTY_RELATIONS } from '@rebond/functions/domain/profile';
import { DAY_MS } from '@rebond/functions/domain/time';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { PAGE_SIZE } from '../../api/firestore';
import { createTestServices } from '../../testing/createTestServices';
import { buildPlayer, renderWithProviders } from '../../testing/renderWithProviders';
import { playerKeys } from '../players/hooks/playerKeys';
import * as deviceTokensApi from './api/deviceTokens';
import * as notificationsApi from './api/notifications';
import * as settingsApi from './api/settings';
import { InboxButton } from './components/InboxButton';
import { NotificationTask } from './components/NotificationTask';
import { notificationKeys } from './hooks/notificationKeys';
import { useOpenPath } from './hooks/useOpenPath';
import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
import { NotificationsScreen } from './screens/NotificationsScreen';

jest.mock('./api/deviceTokens');
jest.mock('./api/notifications');
jest.mock('./api/settings');
jest.mock('./hooks/useOpenPath');
jest.mock('../players/api/players', () => ({ watchRelations: () => () => () => {} }));

const openPath = jest.fn();
let unreadListeners;

function buildNotification(overrides) {
  return {
    id: 'camille_follower_leo',
    userId: 'camille',
    type: 'newFollower',
    actorId: 'leo',
    path: '/players/leo',
    values: {},
    isRead: false,
    createdAt: 400 * DAY_MS,
    ...overrides,
  };
}

function emitUnread(notifications) {
  return act(async () => unreadListeners.forEach((listener) => listener(notifications)));
}

async function render(element, options = {}) {
  const { inbox = [], mutedCategories = [], hiddenUserIds = [], ...renderOptions } = options;
  const result = await renderWithProviders(element, {
    cachedData: [
      [playerKeys.relations, { ...EMPTY_RELATIONS, hiddenUserIds }],
      [playerKeys.detail('leo'), buildPlayer({ id: 'leo', displayName: 'Léo Bernard' })],
      [playerKeys.detail('deleted'), { id: 'deleted', deletedAt: 1 }],
      [notificationKeys.settings, { language: 'en', mutedCategories }],
      [notificationKeys.unread, inbox.filter(({ isRead }) => !isRead)],
      [notificationKeys.inbox, { pages: [{ items: inbox, nextCursor: null }], pageParams: [null] }],
    ],
    ...renderOptions,
  });
  return { ...result, localNotifications: result.services.localNotifications };
}

function createNotificationServices(overrides) {
  return { localNotifications: { ...createTestServices().localNotifications, ...overrides } };
}

beforeEach(() => {
  jest.clearAllMocks();
  unreadListeners = new Set();
  useOpenPath.mockReturnValue(openPath);
  settingsApi.watchSettings.mockReturnValue(() => () => {});
  notificationsApi.watchUnreadNotifications.mockReturnValue((onData) => {
    unreadListeners.add(onData);
    return () => unreadListeners.delete(onData);
  });
});

describe('inbox', () => {
  test('the bell counts the unread notifications', async () => {
    const inbox = [buildNotification(), buildNotification({ id: 'read', isRead: true })];
    await render(<InboxButton />, { inbox });
    expect(screen.getByRole('button', { name: 'Notifications, 1 unread' })).toBeTruthy();
  });

  test('pressing an unread row marks it as read and opens its target', async () => {
    await render(<NotificationsScreen />, { inbox: [buildNotification()] });
    await userEvent.press(
      screen.getByRole('button', { name: /^Unread: New follower, Léo Bernard/ }),
    );
    await waitFor(() => expect(notificationsApi.markAsRead).toHaveBeenCalledTimes(1));
    expect(openPath).toHaveBeenCalledWith('/players/leo');
  });

  test('a deleted actor reads "Deleted player"', async () => {
    await render(<NotificationsScreen />, { inbox: [buildNotification({ actorId: 'deleted' })] });
    expect(screen.getByText('Deleted player follows you.')).toBeTruthy();
  });

  test('each day has one heading', async () => {
    const inbox = [3, 3, 2].map((day, index) =>
      buildNotification({ id: `event-${index}`, createdAt: day * DAY_MS }),
    );
    await render(<NotificationsScreen />, { inbox });
    expect(screen.getAllByText(/January 1970$/)).toHaveLength(2);
  });

  test('notifications from a blocked player or of an unknown type are hidden', async () => {
    const inbox = [buildNotification(), buildNotification({ type: 'future', actorId: null })];
    await render(<NotificationsScreen />, { inbox, hiddenUserIds: ['leo'] });
    expect(screen.getByText('Nothing new')).toBeTruthy();
  });
});

describe('settings', () => {
  test('a switch turns a muted category back on', async () => {
    await render(<NotificationSettingsScreen />, { mutedCategories: ['live'] });
    await userEvent.press(screen.getByRole('switch', { name: /^Live matches/, checked: false }));
    await waitFor(() =>
      expect(settingsApi.saveCategory).toHaveBeenCalledWith(expect.anything(), 'camille', {
        category: 'live',
        isEnabled: true,
      }),
    );
  });

  test('a failed change is reported and leaves the switch as it was', async () => {
    settingsApi.saveCategory.mockRejectedValueOnce({ reason: 'offline' });
    await render(<NotificationSettingsScreen />);
    await userEvent.press(screen.getByRole('switch', { name: /^Live matches/ }));
    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /^Live matches/ })).toBeChecked();
  });

  test('a refused permission leads to the settings of the phone', async () => {
    const refuse = async () => false;
    const { services } = await render(<NotificationSettingsScreen />, {
      services: createNotificationServices({ hasPermission: refuse, requestPermission: refuse }),
    });
    await userEvent.press(await screen.findByRole('button', { name: 'Turn on notifications' }));
    await userEvent.press(
      await screen.findByRole('button', { name: 'Open settings', disabled: false }),
    );
    await waitFor(() => expect(services.externalLinks.openSettings).toHaveBeenCalled());
  });
});

describe('background task', () => {
  const getDisplayedMessages = ({ display }) => display.mock.calls.map(([message]) => message);

  async function displayArrivals(snapshots, options) {
    const { localNotifications } = await render(<NotificationTask />, options);
    for (const notifications of snapshots) {
      await emitUnread(notifications);
    }
    return getDisplayedMessages(localNotifications);
  }

  async function displayPush(message) {
    const pushService = { register: async () => 'token', onMessage: jest.fn(() => () => {}) };
    const { localNotifications } = await render(<NotificationTask />, {
      services: { pushService },
    });
    pushService.onMessage.mock.calls[0][0](message);
    return getDisplayedMessages(localNotifications);
  }

  test('a new notification is displayed once without a push service', async () => {
    const messages = await displayArrivals([[], [buildNotification()], [buildNotification()]]);
    expect(messages).toMatchObject([{ body: 'Léo Bernard follows you.', path: '/players/leo' }]);
  });

  test('the backlog is not displayed, even beyond its first page', async () => {
    const backlog = Array.from({ length: PAGE_SIZE + 1 }, (_item, index) =>
      buildNotification({ id: `event-${index}`, createdAt: 1000 - index }),
    );
    expect(await displayArrivals([backlog.slice(0, PAGE_SIZE), backlog.slice(1)])).toEqual([]);
  });

  test('a muted category is not displayed', async () => {
    const options = { mutedCategories: ['followers'] };
    expect(await displayArrivals([[], [buildNotification()]], options)).toEqual([]);
  });

  test('a push for this account is displayed', async () => {
    expect(await displayPush({ id: 'event', recipientId: 'camille' })).toEqual([{ id: 'event' }]);
  });

  test('a push for the previous account of the phone is dropped', async () => {
    expect(await displayPush({ id: 'event', recipientId: 'leo' })).toEqual([]);
  });

  test('the device token is registered for the account', async () => {
    const pushService = { register: async () => 'token', onMessage: () => () => {} };
    await render(<NotificationTask />, { isOnline: true, services: { pushService } });
    expect(deviceTokensApi.saveDeviceToken.mock.calls).toEqual([
      [expect.anything(), 'camille', 'token'],
    ]);
  });

  test('the server learns the language of the app', async () => {
    await render(<NotificationTask />, { isOnline: true, language: 'fr' });
    expect(settingsApi.saveLanguage.mock.calls).toEqual([[expect.anything(), 'camille', 'fr']]);
  });

  test('the notification that launched the app opens its target', async () => {
    await render(<NotificationTask />, {
      services: createNotificationServices({ getInitialPath: async () => '/matches/abc' }),
    });
    await waitFor(() => expect(openPath.mock.calls).toEqual([['/matches/abc']]));
  });

  test.each([
    ['is not requested at first launch', 0, 0],
    ['is requested once the player follows someone', 1, 1],
  ])('the permission %s', async (_behavior, followingCount, expectedRequestCount) => {
    const { localNotifications, queryClient } = await render(<NotificationTask />, {
      player: buildPlayer({ followingCount }),
      services: createNotificationServices({ hasPermission: async () => false }),
    });
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    await waitFor(() =>
      expect(localNotifications.requestPermission).toHaveBeenCalledTimes(expectedRequestCount),
    );
  });
});

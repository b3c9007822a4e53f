import { AppError } from '@rebond/functions/domain/AppError';
import { EMPTY_RELATIONS } from '@rebond/functions/domain/profile';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { buildGames, buildLiveSession } from '../../../functions/testing/buildLiveSession';
import { buildMatch } from '../../../functions/testing/buildMatch';
import { createScopedStorage } from '../../api/scopedStorage';
import { createMemoryStorage } from '../../testing/createTestServices';
import { buildPlayer, renderWithProviders } from '../../testing/renderWithProviders';
import { watchMatch } from '../matches/api/matches';
import { matchKeys } from '../matches/hooks/matchKeys';
import { watchRelations } from '../players/api/players';
import { playerKeys } from '../players/hooks/playerKeys';
import * as api from './api/liveSessions';
import { BroadcastSync } from './components/BroadcastSync';
import { LiveNow } from './components/LiveNow';
import { MatchLiveCard } from './components/MatchLiveCard';
import { liveKeys } from './hooks/liveKeys';
import { LiveBroadcasterScreen } from './screens/LiveBroadcasterScreen';
import { LiveViewerScreen } from './screens/LiveViewerScreen';

jest.mock('./api/liveSessions');
jest.mock('../matches/api/matches');
jest.mock('../players/api/players');

const [nora, ...players] = ['Nora', 'Camille', 'Léo', 'Hugo', 'Inès'].map((displayName, index) =>
  buildPlayer({ id: `player-${index}`, displayName }),
);
const [host] = players;
const match = buildMatch({ id: 'match', players, wasBroadcast: true });
const buildSession = (fields) => buildLiveSession(match, { currentTime: Date.now(), ...fields });
const ENDED = { state: 'ended', endReason: 'host' };
const REFUSAL = new AppError('forbidden', 'The rules refused the write');

const createWatch = (data) => (onData) => {
  onData(data);
  return () => {};
};
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const findScore = (text) => screen.findByLabelText(new RegExp(`^Camille / Léo.*${text}`));
const getLastSent = () => api.saveBroadcast.mock.lastCall?.[1];

/** `broadcast` holds the fields of a broadcast that is already stored on the phone. */
async function renderLive(element, options = {}) {
  const { player = host, session = buildSession(), broadcast, services, isOnline } = options;
  const relations = { ...EMPTY_RELATIONS, followedUserIds: [host.id], ...options.relations };
  const storage = createMemoryStorage();
  const broadcasts = broadcast ? [{ ...buildSession(), status: 'live', ...broadcast }] : [];
  await createScopedStorage(storage, player.id).write('liveBroadcasts', broadcasts);
  watchMatch.mockReturnValue(createWatch(match));
  watchRelations.mockReturnValue(createWatch(relations));
  api.watchSession.mockReturnValue(createWatch(session));
  api.watchViewerCount.mockReturnValue(
    createWatch({ viewerCount: 23, broadcastId: session?.broadcastId }),
  );

  const app = (
    <>
      {element}
      <BroadcastSync />
    </>
  );
  return renderWithProviders(app, {
    player,
    isOnline,
    params: { matchId: match.id },
    services: { storage, ...services },
    cachedData: [
      [matchKeys.detail(match.id), match],
      [liveKeys.session(match.id), session],
      [liveKeys.byHosts([host.id]), [session]],
      [playerKeys.relations, relations],
      ...players.map((user) => [playerKeys.detail(user.id), user]),
    ],
  });
}

async function renderConsole(options) {
  const result = await renderLive(<LiveBroadcasterScreen />, { broadcast: {}, ...options });
  await screen.findByRole('button', { name: 'End' });
  return result;
}

function createLiveVideo() {
  const stream = {
    VideoView: () => <View testID="video" />,
    onDrop: jest.fn(() => () => {}),
    close: jest.fn(),
  };
  return { stream, publish: jest.fn(async () => stream), watch: jest.fn(async () => stream) };
}

beforeEach(() => {
  Object.values(api).forEach((apiFunction) => apiFunction.mockReset?.());
});

describe('broadcaster', () => {
  test('a point shows offline, with a haptic', async () => {
    const { services } = await renderConsole();
    await press('+ Point, Camille / Léo');
    expect(await findScore('points 15')).toBeOnTheScreen();
    expect(services.haptics.play).toHaveBeenCalledWith('impact');
  });

  test('undo removes the last point', async () => {
    await renderConsole({ broadcast: { pointLog: 'AAAA' } });
    await press('Undo');
    expect(await findScore('games 0, points 40')).toBeOnTheScreen();
  });

  test('the screen stays awake', async () => {
    const { services } = await renderConsole();
    expect(services.keepAwake.activate).toHaveBeenCalled();
  });

  test('without a video service, the camera is not requested', async () => {
    const { services } = await renderConsole();
    expect(services.camera.requestPermission).not.toHaveBeenCalled();
  });

  test('with the camera refused, nothing is published', async () => {
    const liveVideo = createLiveVideo();
    await renderConsole({
      services: { liveVideo, camera: { requestPermission: async () => false } },
    });
    await screen.findByRole('button', { name: 'Allow the camera' });
    expect(liveVideo.publish).not.toHaveBeenCalled();
  });

  test('stored points are sent on reconnection without the broadcaster open', async () => {
    await renderLive(null, { broadcast: { pointLog: 'ABB' } });
    await act(async () => onlineManager.setOnline(true));
    await waitFor(() => expect(getLastSent()).toMatchObject({ pointLog: 'ABB' }));
  });

  test('each point is sent once', async () => {
    await renderConsole({ isOnline: true });
    await press('+ Point, Camille / Léo');
    await press('+ Point, Hugo / Inès');
    await findScore('points 15');
    const sentLogs = api.saveBroadcast.mock.calls.map(([, broadcast]) => broadcast.pointLog);
    expect(sentLogs).toEqual(['', 'A', 'AB']);
  });

  test('a replaced phone stops and keeps its points', async () => {
    api.saveBroadcast.mockRejectedValue(REFUSAL);
    await renderConsole({ broadcast: { pointLog: 'AA' } });
    await act(async () => onlineManager.setOnline(true));
    await screen.findByText('This phone is no longer live');
    expect(await findScore('points 30')).toBeOnTheScreen();
  });

  test('a phone stops as soon as the counter names another broadcast', async () => {
    const { queryClient } = await renderConsole({ isOnline: true });
    api.sendHeartbeat.mockRejectedValue(REFUSAL);
    await act(async () => {
      queryClient.setQueryData(liveKeys.viewerCount(match.id), { broadcastId: 'other-broadcast' });
    });
    expect(await screen.findByText('This phone is no longer live')).toBeOnTheScreen();
  });

  test('a lost write leaves the broadcast live', async () => {
    api.saveBroadcast.mockRejectedValue(new AppError('offline', 'The write was lost'));
    await renderConsole({ isOnline: true });
    await press('+ Point, Camille / Léo');
    await findScore('points 15');
    expect(screen.getByRole('button', { name: 'End' })).toBeOnTheScreen();
  });

  test('an unexpected write error is reported', async () => {
    const error = new Error('Unexpected failure');
    api.saveBroadcast.mockRejectedValue(error);
    const { services } = await renderConsole({ isOnline: true });
    await waitFor(() => expect(services.crashReporter.reportError).toHaveBeenCalledWith(error));
  });

  test('the point that wins a game shows its event', async () => {
    await renderConsole({ broadcast: { pointLog: 'BBB' } });
    await press('+ Point, Hugo / Inès');
    expect(await screen.findByText('Break Hugo / Inès')).toBeOnTheScreen();
  });

  test('the broadcast ends when its match is cancelled', async () => {
    const { queryClient } = await renderConsole({ isOnline: true });
    await act(async () => {
      queryClient.setQueryData(matchKeys.detail(match.id), { ...match, state: 'cancelled' });
    });
    await screen.findByText('Match cancelled');
    await waitFor(() => expect(getLastSent().status).toBe('ending'));
  });

  test('a player who is not in the match cannot host', async () => {
    await renderLive(<LiveBroadcasterScreen />, { player: nora });
    expect(screen.getByText('You cannot go live')).toBeOnTheScreen();
  });

  test('a second participant is sent to the broadcast in progress', async () => {
    await renderLive(<LiveBroadcasterScreen />, { player: players[2] });
    expect(await screen.findByRole('button', { name: 'Watch' })).toBeOnTheScreen();
  });

  test('the setup asks who serves first', async () => {
    await renderLive(<LiveBroadcasterScreen />, { session: null });
    fireEvent.press(await screen.findByRole('tab', { name: 'Hugo / Inès' }));
    expect(screen.getByLabelText(/^Hugo \/ Inès, serving/)).toBeOnTheScreen();
  });
});

describe('viewer', () => {
  const renderViewer = (fields, options) =>
    renderLive(<LiveViewerScreen />, { player: nora, session: buildSession(fields), ...options });

  test('shows the viewer count', async () => {
    await renderViewer({}, { isOnline: true });
    expect(await screen.findByLabelText('23 viewers')).toBeOnTheScreen();
  });

  test('shows a completed game as an event', async () => {
    await renderViewer({ pointLog: 'BBBB' });
    expect(screen.getByText('Break Hugo / Inès')).toBeOnTheScreen();
  });

  test('an undone game loses its event', async () => {
    const { queryClient } = await renderViewer({ pointLog: 'BBBB' });
    await act(async () => {
      queryClient.setQueryData(liveKeys.session(match.id), buildSession({ pointLog: 'BBB' }));
    });
    await waitFor(() => expect(screen.queryByText('Break Hugo / Inès')).toBeNull());
  });

  test('a session that is removed while it is watched leaves a message', async () => {
    const { queryClient } = await renderViewer({ pointLog: 'BB' });
    await act(async () => queryClient.setQueryData(liveKeys.session(match.id), null));
    expect(await screen.findByText('Nothing to watch')).toBeOnTheScreen();
  });

  test('leaving closes the stream', async () => {
    const liveVideo = createLiveVideo();
    const { unmount } = await renderViewer({ hasVideo: true }, { services: { liveVideo } });
    await screen.findByTestId('video');
    unmount();
    expect(liveVideo.stream.close).toHaveBeenCalled();
  });

  test('leaving deletes the presence', async () => {
    const { unmount } = await renderViewer({}, { isOnline: true });
    unmount();
    await waitFor(() => expect(api.deletePresence).toHaveBeenCalled());
  });

  test('an ended session names the winners', async () => {
    await renderViewer({ ...ENDED, pointLog: buildGames('B'.repeat(12)) });
    expect(screen.getByText('Hugo / Inès win the match.')).toBeOnTheScreen();
  });

  test('the session of a blocked host is hidden', async () => {
    await renderViewer({}, { relations: { hiddenUserIds: [host.id] } });
    expect(screen.getByText('Nothing to watch')).toBeOnTheScreen();
  });
});

describe('cards', () => {
  test('Home shows a followed host', async () => {
    await renderLive(<LiveNow />, { player: nora });
    expect(screen.getByRole('button', { name: 'Watch, Camille is playing' })).toBeOnTheScreen();
  });

  test('a match offers the completed sets of an ended session', async () => {
    const session = buildSession({ ...ENDED, pointLog: buildGames('AAAAAAB') });
    await renderLive(<MatchLiveCard match={match} />, { session });
    expect(screen.getByText('Live score: 6–\u20600')).toBeOnTheScreen();
  });

  test('a match offers Go live to its players only', async () => {
    await renderLive(<MatchLiveCard match={match} />, { player: nora, session: null });
    expect(screen.queryByRole('button', { name: 'Go live' })).toBeNull();
  });
});

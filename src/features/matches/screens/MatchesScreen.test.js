import { DAY_MS } from '@rebond/functions/domain/time';
import { screen } from '@testing-library/react-native';
import { buildPlayer } from '../../../testing/renderWithProviders';
import { playerKeys } from '../../players/hooks/playerKeys';
import { MatchPrompts } from '../components/MatchPrompts';
import { matchKeys } from '../hooks/matchKeys';
import { ACTIVE_MATCH_PAGE_SIZE } from '../hooks/useActiveMatches';
import { buildQueueEntry, buildTestMatch, PLAYERS, renderMatch } from '../testing/renderMatch';
import { MatchesScreen } from './MatchesScreen';

function buildFutureMatch(venueText, state, dayCount, fields) {
  const scheduledAt = Date.now() + dayCount * DAY_MS;
  return buildTestMatch(state, { id: venueText, venueText, scheduledAt, ...fields });
}

function renderAsHugo(element, { matches = [], openMatches = [], hiddenUserIds = [], queue }) {
  const openPages = { pages: [{ items: openMatches, nextCursor: null }], pageParams: [null] };
  return renderMatch(element, null, {
    viewerId: 'hugo',
    queue,
    cachedData: [
      [matchKeys.active(ACTIVE_MATCH_PAGE_SIZE), matches],
      [matchKeys.open(PLAYERS.hugo), openPages],
      [playerKeys.relations, { hiddenUserIds }],
    ],
  });
}

const getVenues = () => screen.queryAllByText(/^Court/).map((text) => text.props.children);
const openMatch = buildFutureMatch('Court open', 'invited', 1, {
  players: [buildPlayer({ id: 'nora' })],
  openSlotIndexes: [1],
});

describe('Upcoming', () => {
  test('lists what needs an answer, then by date, then open matches', async () => {
    const matches = [
      buildFutureMatch('Court invitation', 'invited', 9),
      buildFutureMatch('Court later', 'ready', 3),
      buildFutureMatch('Court sooner', 'ready', 2),
    ];
    await renderAsHugo(<MatchesScreen />, { matches, openMatches: [openMatch] });
    expect(getVenues()).toEqual(['Court invitation', 'Court sooner', 'Court later', 'Court open']);
  });

  test('hides the invitations and open matches of blocked players', async () => {
    await renderAsHugo(<MatchesScreen />, {
      matches: [buildFutureMatch('Court invitation', 'invited', 1)],
      openMatches: [openMatch],
      hiddenUserIds: ['camille', 'nora'],
    });
    expect(getVenues()).toEqual([]);
  });

  test('shows a refused score', async () => {
    const queue = [buildQueueEntry({ failureReason: 'matchActionUnavailable' })];
    await renderAsHugo(<MatchesScreen />, { queue });
    expect(await screen.findByText('Your score was not saved')).toBeOnTheScreen();
  });

  test('invites a player without matches to create one', async () => {
    await renderAsHugo(<MatchesScreen />, {});
    expect(screen.getByText('No match planned')).toBeOnTheScreen();
  });
});

describe('MatchPrompts', () => {
  test('names the result that needs an answer', async () => {
    await renderAsHugo(<MatchPrompts />, { matches: [buildTestMatch('pending_validation')] });
    expect(screen.getByText('Camille submitted 6–\u20603, 6–\u20604')).toBeOnTheScreen();
  });

  test('is empty when the only match is past', async () => {
    await renderAsHugo(<MatchPrompts />, { matches: [buildTestMatch('ready')] });
    expect(screen.queryByRole('button')).toBeNull();
  });
});

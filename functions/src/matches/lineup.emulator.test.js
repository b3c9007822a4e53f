import { getSlots } from '../../domain/matches/lineup.js';
import { DAY_MS } from '../../domain/time.js';
import { createMatchScenario, getIds } from '../../testing/createMatchScenario.js';
import { readDocument, writeDocument } from '../../testing/emulator.js';

function buildDetails({ context, players }, overrides) {
  return {
    scheduledAt: context.currentTime,
    venueText: 'Padel du Port',
    clubId: null,
    goldenPoint: false,
    slots: players.map((player) => player.id),
    openSlotIndexes: [],
    ...overrides,
  };
}

function hidePlayer({ context }, player, hiddenPlayer) {
  return writeDocument(`relations/${player.id}`, { hiddenUserIds: [hiddenPlayer.id] }, context);
}

describe('createMatch', () => {
  let scenario;
  const createMatch = (overrides) =>
    scenario.call(scenario.creator, 'createMatch', {
      matchId: 'new',
      details: buildDetails(scenario, overrides),
    });
  const readNewMatch = () => readDocument('matches/new', scenario.context);

  beforeEach(async () => {
    scenario = await createMatchScenario('draft', { playerCount: 1 });
  });

  test('invites the three other players', async () => {
    await createMatch();
    expect(await scenario.getNotifiedIds('matchInvitation')).toEqual(
      getIds(...scenario.players.slice(1)),
    );
  });

  test.each([
    ['a private draft without an open slot', [], { state: 'draft', isPublic: false }],
    ['a public match with an open slot', [1], { state: 'invited', isPublic: true }],
  ])('a player alone creates %s', async (_name, openSlotIndexes, expectedFields) => {
    await createMatch({ slots: [scenario.creator.id, '', '', ''], openSlotIndexes });
    expect(await readNewMatch()).toMatchObject(expectedFields);
  });

  test('accepts a match that was played last week', async () => {
    const scheduledAt = scenario.context.currentTime - 7 * DAY_MS;
    await createMatch({ scheduledAt });
    expect((await readNewMatch()).scheduledAt).toBe(scheduledAt);
  });

  test('names the venue after the club', async () => {
    await writeDocument('clubs/club', { name: 'Padel du Lac' }, scenario.context);
    await createMatch({ clubId: 'club' });
    expect((await readNewMatch()).venueText).toBe('Padel du Lac');
  });

  test('a retry keeps the answers given since', async () => {
    await createMatch();
    await scenario.call(scenario.partner, 'acceptInvitation', { matchId: 'new' });
    await createMatch();
    expect((await readNewMatch()).invites).toContainEqual({
      userId: scenario.partner.id,
      status: 'accepted',
    });
  });

  test("refuses the id of another player's match", async () => {
    const details = buildDetails(scenario, { slots: [scenario.stranger.id, '', '', ''] });
    await expect(scenario.call(scenario.stranger, 'createMatch', { details })).toBeRefusedWith(
      'forbidden',
    );
  });

  test.each([
    ['a creator outside slot 1', ([a, b, c, d]) => ({ slots: [b, a, c, d] })],
    ['a player in two slots', ([a, b, c]) => ({ slots: [a, b, c, c] })],
    ['a slot that is a path', ([a]) => ({ slots: [a, 'users/x', '', ''] })],
    ['an open slot that is filled', () => ({ openSlotIndexes: [1] })],
    ['an empty venue', () => ({ venueText: '' })],
    ['a state', () => ({ state: 'validated' })],
  ])('refuses %s', async (_name, getOverrides) => {
    const overrides = getOverrides(scenario.players.map((player) => player.id));
    await expect(createMatch(overrides)).toBeRefusedWith('invalidInput');
  });

  test('refuses a date more than a year away', async () => {
    const scheduledAt = scenario.context.currentTime + 366 * DAY_MS;
    await expect(createMatch({ scheduledAt })).toBeRefusedWith('matchDateOutOfRange');
  });

  test.each(['deletedAt', 'suspendedAt'])('refuses an invitee with %s', async (fieldName) => {
    await writeDocument(`users/${scenario.partner.id}`, { [fieldName]: 1 }, scenario.context);
    await expect(createMatch()).toBeRefusedWith('playerUnavailable');
  });

  test('refuses a blocked invitee', async () => {
    await hidePlayer(scenario, scenario.creator, scenario.opponent);
    await expect(createMatch()).toBeRefusedWith('playerUnavailable');
  });

  test.each([{ matches: 50 }, { invitations: 298 }])('refuses after %j today', async (counts) => {
    const usage = { date: '2027-01-10', counts };
    await writeDocument(`usage/${scenario.creator.id}`, usage, scenario.context);
    await expect(createMatch()).toBeRefusedWith('dailyLimitReached');
  });
});

describe('updateMatch', () => {
  const updateMatch = (scenario, overrides) =>
    scenario.call(scenario.creator, 'updateMatch', {
      baseSlots: getSlots(scenario.match),
      details: buildDetails(scenario, overrides),
    });

  test('tells the other players of a new time', async () => {
    const scenario = await createMatchScenario('ready');
    await updateMatch(scenario, { scheduledAt: scenario.context.currentTime + DAY_MS });
    expect(await scenario.getNotifiedIds('matchEdited')).toEqual(
      getIds(...scenario.players.slice(1)),
    );
  });

  test('a replacement player must accept before the match is ready again', async () => {
    const scenario = await createMatchScenario('ready');
    const slots = [...getSlots(scenario.match).slice(0, 3), scenario.stranger.id];
    await updateMatch(scenario, { slots });
    expect((await scenario.readMatch()).state).toBe('invited');
  });

  test('tells a player who is removed', async () => {
    const scenario = await createMatchScenario('ready');
    await updateMatch(scenario, { slots: [...getSlots(scenario.match).slice(0, 3), ''] });
    expect(await scenario.getNotifiedIds('matchInvitationWithdrawn')).toEqual(
      getIds(scenario.otherOpponent),
    );
  });

  test('does not overwrite a player who joined during the edit', async () => {
    const scenario = await createMatchScenario('invited', { playerCount: 3, openSlotIndexes: [3] });
    await scenario.call(scenario.stranger, 'joinMatch', { slotIndex: 3 });
    await expect(updateMatch(scenario)).toBeRefusedWith('lineupChanged');
  });

  test('refuses a match that has a score', async () => {
    const scenario = await createMatchScenario('in_progress');
    await expect(updateMatch(scenario)).toBeRefusedWith('matchActionUnavailable');
  });
});

describe('invitations', () => {
  test('the match is ready only once all three accept', async () => {
    const { call, players, readMatch } = await createMatchScenario('invited');
    const states = [];
    for (const player of players.slice(1)) {
      await call(player, 'acceptInvitation');
      states.push((await readMatch()).state);
    }
    expect(states).toEqual(['invited', 'invited', 'ready']);
  });

  test('an invitation from a player blocked since cannot be accepted', async () => {
    const scenario = await createMatchScenario('invited');
    await hidePlayer(scenario, scenario.partner, scenario.creator);
    await expect(scenario.call(scenario.partner, 'acceptInvitation')).toBeRefusedWith(
      'playerUnavailable',
    );
  });

  test('a declined invitation cannot be accepted afterwards', async () => {
    const { call, partner } = await createMatchScenario('invited');
    await call(partner, 'declineInvitation');
    await expect(call(partner, 'acceptInvitation')).toBeRefusedWith('forbidden');
  });

  describe.each([
    ['declineInvitation', 'invited', 'matchDeclined'],
    ['leaveMatch', 'ready', 'matchLeft'],
  ])('%s', (command, state, notificationType) => {
    test('frees the slot', async () => {
      const { call, creator, partner, readMatch } = await createMatchScenario(state);
      await call(partner, command);
      expect(await readMatch()).toMatchObject({ state: 'invited', teamA: [creator.id, ''] });
    });

    test('tells the creator', async () => {
      const { call, creator, partner, getNotifiedIds } = await createMatchScenario(state);
      await call(partner, command);
      expect(await getNotifiedIds(notificationType)).toEqual(getIds(creator));
    });
  });
});

describe('joinMatch', () => {
  const createOpenMatch = (openSlotIndexes) =>
    createMatchScenario('invited', { playerCount: 2, openSlotIndexes });

  test('taking the last open slot makes the match private', async () => {
    const { call, stranger, readMatch } = await createOpenMatch([3]);
    await call(stranger, 'joinMatch', { slotIndex: 3 });
    expect(await readMatch()).toMatchObject({ teamB: ['', stranger.id], isPublic: false });
  });

  test('a player gets one slot', async () => {
    const { call, stranger, readMatch } = await createOpenMatch([2, 3]);
    await call(stranger, 'joinMatch', { slotIndex: 2 });
    await call(stranger, 'joinMatch', { slotIndex: 3 });
    expect((await readMatch()).teamB).toEqual([stranger.id, '']);
  });

  test('refuses an empty slot that is not open', async () => {
    const { call, stranger } = await createOpenMatch([3]);
    await expect(call(stranger, 'joinMatch', { slotIndex: 2 })).toBeRefusedWith('slotTaken');
  });

  test('refuses a player blocked by anyone in the match', async () => {
    const scenario = await createOpenMatch([3]);
    await hidePlayer(scenario, scenario.stranger, scenario.partner);
    await expect(scenario.call(scenario.stranger, 'joinMatch', { slotIndex: 3 })).toBeRefusedWith(
      'playerUnavailable',
    );
  });
});

import { WINNING_SETS } from '../../testing/buildMatch.js';
import { createMatchScenario, getIds } from '../../testing/createMatchScenario.js';
import { releasePlayerMatches } from './releasePlayerMatches.js';

describe('before a score', () => {
  test.each(['cancelMatch', 'deleteMatch'])('%s notifies every invitee', async (command) => {
    const { call, players, getNotifiedIds } = await createMatchScenario('invited');
    await call(players[0], command);
    expect(await getNotifiedIds('matchCancelled')).toEqual(getIds(...players.slice(1)));
  });

  test('the creator deletes a draft', async () => {
    const { call, creator, readMatch } = await createMatchScenario('draft', { playerCount: 1 });
    await call(creator, 'deleteMatch');
    expect(await readMatch()).toBeNull();
  });

  test('a ready match cannot be deleted', async () => {
    const { call, creator } = await createMatchScenario('ready');
    await expect(call(creator, 'deleteMatch')).toBeRefusedWith('matchActionUnavailable');
  });
});

describe.each(['in_progress', 'pending_validation', 'disputed', 'validated'])(
  'when %s',
  (state) => {
    const sets = WINNING_SETS.map(({ a, b }) => ({ a: b, b: a }));

    test.each([
      ['creator', 'cancelMatch'],
      ['creator', 'deleteMatch'],
      ['partner', 'leaveMatch'],
    ])('the losing %s cannot %s alone', async (role, command) => {
      const scenario = await createMatchScenario(state, { sets });
      await expect(scenario.call(scenario[role], command)).toBeRefusedWith(
        'matchActionUnavailable',
      );
    });
  },
);

describe('a cancellation request', () => {
  async function createRequest(state = 'in_progress') {
    const scenario = await createMatchScenario(state);
    await scenario.call(scenario.opponent, 'requestCancellation');
    return scenario;
  }

  test('is sent to the other team', async () => {
    const { creator, partner, getNotifiedIds } = await createRequest();
    expect(await getNotifiedIds('cancellationRequested')).toEqual(getIds(creator, partner));
  });

  test('cancels the match once the other team agrees', async () => {
    const { call, partner, readMatch } = await createRequest('disputed');
    await call(partner, 'cancelMatch');
    expect(await readMatch()).toMatchObject({ state: 'cancelled', sets: [], validations: [] });
  });

  test("cannot be accepted by the requester's teammate", async () => {
    const { call, otherOpponent } = await createRequest();
    await expect(call(otherOpponent, 'cancelMatch')).toBeRefusedWith('matchActionUnavailable');
  });

  test('cannot be accepted after it was withdrawn', async () => {
    const { call, creator, opponent } = await createRequest();
    await call(opponent, 'dismissCancellation');
    await expect(call(creator, 'cancelMatch')).toBeRefusedWith('matchActionUnavailable');
  });

  test('lapses when the score changes', async () => {
    const { call, creator, opponent } = await createRequest();
    const entry = { operationId: 'second', baseVersion: 1, sets: WINNING_SETS, isFinal: true };
    await call(opponent, 'enterScore', entry);
    await expect(call(creator, 'cancelMatch')).toBeRefusedWith('matchActionUnavailable');
  });
});

describe('releasePlayerMatches', () => {
  async function release(state, role, fields) {
    const scenario = await createMatchScenario(state, fields);
    await releasePlayerMatches(scenario.context, scenario[role].id);
    return { ...scenario, releasedMatch: await scenario.readMatch() };
  }

  test('frees the slot of a future match', async () => {
    const { releasedMatch, creator } = await release('ready', 'partner');
    expect(releasedMatch).toMatchObject({ state: 'invited', teamA: [creator.id, ''] });
  });

  test("hands the creator's match to a player who accepted", async () => {
    const { releasedMatch, partner } = await release('ready', 'creator');
    expect(releasedMatch).toMatchObject({ state: 'invited', creatorId: partner.id });
  });

  test("cancels the creator's match when nobody accepted", async () => {
    expect((await release('invited', 'creator')).releasedMatch.state).toBe('cancelled');
  });

  test('deletes a draft', async () => {
    expect((await release('draft', 'creator', { playerCount: 1 })).releasedMatch).toBeNull();
  });

  test('cancels a result that is not validated', async () => {
    expect((await release('pending_validation', 'opponent')).releasedMatch.state).toBe('cancelled');
  });

  test('leaves a validated match as it is', async () => {
    const { releasedMatch, match } = await release('validated', 'opponent');
    expect(releasedMatch).toEqual(match);
  });

  test.each([
    ['ready', 'creator'],
    ['disputed', 'creator'],
    ['disputed', 'opponent'],
    ['cancelled', 'partner'],
  ])('leaves no id in a %s match of its %s', async (state, role) => {
    const scenario = await release(state, role);
    expect(JSON.stringify(scenario.releasedMatch)).not.toContain(scenario[role].id);
  });

  test('removes a declined invitation', async () => {
    const { call, context, partner, readMatch } = await createMatchScenario('invited');
    await call(partner, 'declineInvitation');
    await releasePlayerMatches(context, partner.id);
    expect(JSON.stringify(await readMatch())).not.toContain(partner.id);
  });

  test('changes nothing on a second call', async () => {
    const { context, creator, readMatch, releasedMatch } = await release('disputed', 'creator');
    await releasePlayerMatches(context, creator.id);
    expect(await readMatch()).toEqual(releasedMatch);
  });
});

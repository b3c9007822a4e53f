import { HOUR_MS } from '../../domain/time.js';
import { WINNING_SETS } from '../../testing/buildMatch.js';
import { createMatchScenario, getIds } from '../../testing/createMatchScenario.js';
import { createId } from '../../testing/emulator.js';
import { autoValidateResults, remindOfResults } from './resultJobs.js';

const UNCHANGED_POINTS = [1000, 1000, 1000, 1000];
const POINTS_AFTER_WIN = [1016, 1016, 984, 984];
const CONFIRMATION = { submissionVersion: 1 };
const DISPUTE = { submissionVersion: 1, reason: 'Wrong second set' };

const toSets = (...scores) => scores.map(([a, b]) => ({ a, b }));

function buildEntry(overrides) {
  return {
    operationId: createId(),
    baseVersion: 0,
    sets: WINNING_SETS,
    isFinal: true,
    ...overrides,
  };
}

describe('enterScore', () => {
  const buildFirstSet = (overrides) =>
    buildEntry({ sets: toSets([4, 6]), isFinal: false, ...overrides });

  test('the first set moves the match to in progress', async () => {
    const { call, opponent, readMatch } = await createMatchScenario('ready');
    await call(opponent, 'enterScore', buildFirstSet());
    expect(await readMatch()).toMatchObject({ state: 'in_progress', sets: toSets([4, 6]) });
  });

  test('7–6, 7–6 is a win', async () => {
    const { call, creator, readMatch } = await createMatchScenario('ready');
    await call(creator, 'enterScore', buildEntry({ sets: toSets([7, 6], [7, 6]) }));
    expect(await readMatch()).toMatchObject({ state: 'pending_validation', winner: 'A' });
  });

  test('a submission asks the three other players', async () => {
    const { call, players, getNotifiedIds } = await createMatchScenario('ready');
    await call(players[0], 'enterScore', buildEntry());
    expect(await getNotifiedIds('resultSubmitted')).toEqual(getIds(...players.slice(1)));
  });

  test.each([
    ['a third set after 2–0', toSets([6, 3], [6, 4], [6, 0]), 'invalidSetScore'],
    ['half a game', toSets([6, 3], [6, 2.5]), 'invalidSetScore'],
    ['one set each', toSets([6, 3], [3, 6]), 'unfinishedMatch'],
    ['no set', [], 'invalidInput'],
  ])('refuses a result with %s', async (_name, sets, expectedReason) => {
    const { call, creator } = await createMatchScenario('ready');
    await expect(call(creator, 'enterScore', buildEntry({ sets }))).toBeRefusedWith(expectedReason);
  });

  test('refuses a result against a player who has not accepted', async () => {
    const { call, creator, partner, opponent } = await createMatchScenario('invited');
    await call(partner, 'acceptInvitation');
    await call(opponent, 'acceptInvitation');
    await expect(call(creator, 'enterScore', buildEntry())).toBeRefusedWith(
      'matchActionUnavailable',
    );
  });

  test('a replay does not undo a later entry', async () => {
    const { call, creator, opponent, readMatch } = await createMatchScenario('ready');
    const entry = buildFirstSet();
    await call(creator, 'enterScore', entry);
    await call(opponent, 'enterScore', buildFirstSet({ sets: toSets([2, 6]), baseVersion: 1 }));
    await call(creator, 'enterScore', entry);
    expect(await readMatch()).toMatchObject({ sets: toSets([2, 6]), scoreVersion: 2 });
  });

  test('a replay does not resubmit a disputed result', async () => {
    const { call, creator, opponent, readMatch } = await createMatchScenario('ready');
    const entry = buildEntry();
    await call(creator, 'enterScore', entry);
    await call(opponent, 'disputeResult', DISPUTE);
    await call(creator, 'enterScore', entry);
    expect((await readMatch()).state).toBe('disputed');
  });

  test('an entry based on an older score is a conflict', async () => {
    const { call, opponent } = await createMatchScenario('in_progress');
    await expect(call(opponent, 'enterScore', buildFirstSet())).toBeRefusedWith('scoreConflict');
  });

  test('the same result from a second player changes nothing', async () => {
    const { call, match, opponent, readMatch } = await createMatchScenario('pending_validation');
    await call(opponent, 'enterScore', buildEntry());
    expect(await readMatch()).toEqual(match);
  });

  test('only the submitter resubmits', async () => {
    const { call, partner } = await createMatchScenario('disputed');
    await expect(call(partner, 'enterScore', buildEntry({ baseVersion: 1 }))).toBeRefusedWith(
      'matchActionUnavailable',
    );
  });

  test('resubmitting clears the earlier votes', async () => {
    const { call, creator, readMatch } = await createMatchScenario('disputed');
    await call(creator, 'enterScore', buildEntry({ baseVersion: 1 }));
    expect(await readMatch()).toMatchObject({ state: 'pending_validation', validations: [] });
  });
});

describe('votes', () => {
  test("an opponent's confirmation moves 16 points between equal teams", async () => {
    const { call, opponent, readPoints } = await createMatchScenario('pending_validation');
    await call(opponent, 'confirmResult', CONFIRMATION);
    expect(await readPoints()).toEqual(POINTS_AFTER_WIN);
  });

  test("a teammate's confirmation is recorded and does not validate", async () => {
    const { call, partner, readMatch } = await createMatchScenario('pending_validation');
    await call(partner, 'confirmResult', CONFIRMATION);
    expect(await readMatch()).toMatchObject({
      state: 'pending_validation',
      validations: [{ userId: partner.id, vote: 'confirm' }],
    });
  });

  test("a teammate's dispute counts", async () => {
    const { call, partner, readMatch } = await createMatchScenario('pending_validation');
    await call(partner, 'disputeResult', DISPUTE);
    expect((await readMatch()).state).toBe('disputed');
  });

  test('the submitter cannot confirm', async () => {
    const { call, creator } = await createMatchScenario('pending_validation');
    await expect(call(creator, 'confirmResult', CONFIRMATION)).toBeRefusedWith(
      'matchActionUnavailable',
    );
  });

  test('a dispute makes a broadcast match private', async () => {
    const scenario = await createMatchScenario('pending_validation', {
      wasBroadcast: true,
      isPublic: true,
    });
    await scenario.call(scenario.opponent, 'disputeResult', DISPUTE);
    expect((await scenario.readMatch()).isPublic).toBe(false);
  });

  test('a vote on an older submission is refused', async () => {
    const { call, creator, otherOpponent } = await createMatchScenario('disputed');
    await call(creator, 'enterScore', buildEntry({ baseVersion: 1, sets: toSets([6, 0], [6, 0]) }));
    await expect(call(otherOpponent, 'confirmResult', CONFIRMATION)).toBeRefusedWith(
      'staleSubmission',
    );
  });

  test('a validated result cannot be disputed', async () => {
    const { call, otherOpponent } = await createMatchScenario('validated');
    await expect(call(otherOpponent, 'disputeResult', DISPUTE)).toBeRefusedWith(
      'matchActionUnavailable',
    );
  });
});

describe('autoValidateResults', () => {
  const runJob = (scenario, delayMs) =>
    autoValidateResults.handler(scenario.getContextAfter(delayMs));

  test.each([
    ['waits until 72 hours have passed', 'pending_validation', 72 * HOUR_MS - 1, UNCHANGED_POINTS],
    ['validates after 72 hours', 'pending_validation', 72 * HOUR_MS, POINTS_AFTER_WIN],
    ['leaves a disputed result', 'disputed', 72 * HOUR_MS, UNCHANGED_POINTS],
  ])('%s', async (_name, state, delayMs, expectedPoints) => {
    const scenario = await createMatchScenario(state);
    await runJob(scenario, delayMs);
    expect(await scenario.readPoints()).toEqual(expectedPoints);
  });

  test("a teammate's confirmation does not stop the timer", async () => {
    const scenario = await createMatchScenario('pending_validation');
    await scenario.call(scenario.partner, 'confirmResult', CONFIRMATION, HOUR_MS);
    await runJob(scenario, 72 * HOUR_MS);
    expect((await scenario.readMatch()).state).toBe('validated');
  });

  test('resubmitting restarts the timer', async () => {
    const scenario = await createMatchScenario('disputed');
    await scenario.call(scenario.creator, 'enterScore', buildEntry({ baseVersion: 1 }), HOUR_MS);
    await runJob(scenario, 72 * HOUR_MS);
    expect((await scenario.readMatch()).state).toBe('pending_validation');
  });

  test('a confirmation that races the job moves the points once', async () => {
    const scenario = await createMatchScenario('pending_validation');
    await Promise.all([
      runJob(scenario, 72 * HOUR_MS),
      scenario.call(scenario.opponent, 'confirmResult', CONFIRMATION, 72 * HOUR_MS),
    ]);
    expect(await scenario.readPoints()).toEqual(POINTS_AFTER_WIN);
  });
});

describe('remindOfResults', () => {
  const runJob = (scenario, delayMs) => remindOfResults.handler(scenario.getContextAfter(delayMs));

  test('reminds the two opponents after 48 hours', async () => {
    const scenario = await createMatchScenario('pending_validation');
    await runJob(scenario, 48 * HOUR_MS);
    expect(await scenario.getNotifiedIds('resultReminder')).toEqual(
      getIds(scenario.opponent, scenario.otherOpponent),
    );
  });

  test.each([
    ['before 48 hours', 'pending_validation', 48 * HOUR_MS - 1],
    ['of a disputed result', 'disputed', 48 * HOUR_MS],
  ])('reminds nobody %s', async (_name, state, delayMs) => {
    const scenario = await createMatchScenario(state);
    await runJob(scenario, delayMs);
    expect(await scenario.getNotifiedIds('resultReminder')).toEqual(getIds());
  });

  test('reminds once', async () => {
    const scenario = await createMatchScenario('pending_validation');
    await runJob(scenario, 48 * HOUR_MS);
    await runJob(scenario, 49 * HOUR_MS);
    expect((await scenario.context.db.collection('notifications').get()).size).toBe(2);
  });
});

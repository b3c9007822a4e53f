import { createRandom } from '../../dev/demoData/createRandom.mjs';
import { AppError } from '../domain/AppError.js';
import { getSlots } from '../domain/matches/lineup.js';
import { ACTIVE_STATES, getAllowedActions } from '../domain/matches/stateMachine.js';
import { DAY_MS, HOUR_MS } from '../domain/time.js';
import { features } from '../src/features.js';
import { readDocument } from './emulator.js';
import { runCommandAs } from './runCommandAs.js';

const ACTIVE_MATCH_COUNT = 6;
const REPEAT_PROBABILITY = 0.15;
const RACE_INTERVAL = 40;
const JOB_INTERVAL = 100;

// prettier-ignore
const RESULTS = [
  [{ a: 6, b: 3 }, { a: 6, b: 4 }],
  [{ a: 6, b: 7 }, { a: 5, b: 7 }],
  [{ a: 2, b: 6 }, { a: 7, b: 6 }, { a: 6, b: 0 }],
  [{ a: 6, b: 1 }, { a: 4, b: 6 }, { a: 3, b: 6 }],
];

/** By action of the state machine: the weighted `[weight, command, input]` requests it allows. */
function listRequests(match, random) {
  const { submissionVersion, scoreVersion: baseVersion } = match;
  const sets = random.helpers.arrayElement(RESULTS);
  const entry = { operationId: random.string.uuid(), baseVersion };
  return {
    accept: [[40, 'acceptInvitation', {}]],
    decline: [[1, 'declineInvitation', {}]],
    join: [[40, 'joinMatch', { slotIndex: match.openSlotIndexes[0] }]],
    leave: [[1, 'leaveMatch', {}]],
    cancel: [[1, 'cancelMatch', {}]],
    delete: [[1, 'deleteMatch', {}]],
    saveScore: [[5, 'enterScore', { ...entry, sets: sets.slice(0, 1), isFinal: false }]],
    submitResult: [[20, 'enterScore', { ...entry, sets, isFinal: true }]],
    vote: [
      [20, 'confirmResult', { submissionVersion }],
      [4, 'disputeResult', { submissionVersion, reason: 'Wrong score' }],
    ],
    requestCancellation: [[1, 'requestCancellation', {}]],
    dismissCancellation: [[3, 'dismissCancellation', {}]],
  };
}

/** Plays seeded random actions, with repeats and races, in the database of `initialContext`. */
export class Simulation {
  actionCount = 0;
  matchIds = new Set();

  constructor(initialContext, players, seed) {
    this.context = { ...initialContext };
    this.playerIds = players.map((player) => player.id);
    this.random = createRandom(seed);
  }

  /** A refusal is a normal outcome of a repeat or a race. Any other error fails the run. */
  async send([userId, featureName, command, input]) {
    this.actionCount += 1;
    try {
      await runCommandAs(this.context, { id: userId }, featureName, command, input);
    } catch (error) {
      if (!(error instanceof AppError) || error.reason === 'invalidInput') {
        throw error;
      }
    }
  }

  createMatchRequest() {
    const { random } = this;
    const slots = random.helpers.arrayElements(this.playerIds, 4);
    const openSlotIndexes = random.datatype.boolean(0.3) ? [3] : [];
    const details = {
      scheduledAt: this.context.currentTime - random.number.int(60) * DAY_MS,
      venueText: random.helpers.arrayElement(['Court 1', 'Court 2']),
      clubId: null,
      goldenPoint: false,
      slots: slots.map((userId, index) => (openSlotIndexes.includes(index) ? '' : userId)),
      openSlotIndexes,
    };
    const matchId = random.string.uuid();
    this.matchIds.add(matchId);
    return [slots[0], 'matches', 'createMatch', { matchId, details }];
  }

  createRelationRequest() {
    const [userId, targetId] = this.random.helpers.arrayElements(this.playerIds, 2);
    const isEnabled = this.random.datatype.boolean(0.8);
    return this.random.datatype.boolean(0.9)
      ? [userId, 'players', 'setFollow', { targetType: 'user', targetId, isFollowing: isEnabled }]
      : [userId, 'safety', 'setBlock', { userId: targetId, isBlocked: isEnabled }];
  }

  createMatchAction(match) {
    const requestsByAction = listRequests(match, this.random);
    const userIds = [...match.playerIds, this.random.helpers.arrayElement(this.playerIds)];
    const choices = userIds.flatMap((userId) =>
      getAllowedActions(match, userId)
        .flatMap((action) => requestsByAction[action] ?? [])
        .map(([weight, command, input]) => ({
          weight,
          value: [userId, 'matches', command, { matchId: match.id, ...input }],
        })),
    );
    return this.random.helpers.weightedArrayElement(choices);
  }

  /** Returns a match that can still be played, or null after forgetting one that cannot. */
  async pickActiveMatch() {
    const matchId = this.random.helpers.arrayElement([...this.matchIds]);
    const match = await readDocument(`matches/${matchId}`, this.context);
    const isFillable =
      match && getSlots(match).every((id, index) => id || match.openSlotIndexes.includes(index));
    if (isFillable && ACTIVE_STATES.includes(match.state)) {
      return match;
    }
    this.matchIds.delete(matchId);
    return null;
  }

  async runStep(isRace) {
    if (this.matchIds.size < ACTIVE_MATCH_COUNT) {
      return this.sendWithRepeat(this.createMatchRequest());
    }
    const match = await this.pickActiveMatch();
    if (!match) {
      return this.sendWithRepeat(this.createRelationRequest());
    }
    if (isRace) {
      const requests = [this.createMatchAction(match), this.createMatchAction(match)];
      return Promise.all(requests.map((request) => this.send(request)));
    }
    return this.sendWithRepeat(this.createMatchAction(match));
  }

  async sendWithRepeat(request) {
    await this.send(request);
    if (this.random.datatype.boolean(REPEAT_PROBABILITY)) {
      await this.send(request);
    }
  }

  /** Skips past the validation delay, then deletes an account while the match jobs run. */
  async runJobsAndDeletion() {
    this.context.currentTime += 73 * HOUR_MS;
    const userId = this.random.helpers.arrayElement(this.playerIds);
    await Promise.all([
      features.matches.jobs.autoValidateResults.handler(this.context),
      this.random.datatype.boolean(0.4) && this.send([userId, 'account', 'deleteAccount', {}]),
    ]);
  }

  async run(actionCount) {
    for (let stepIndex = 1; this.actionCount < actionCount; stepIndex += 1) {
      await this.runStep(stepIndex % RACE_INTERVAL === 0);
      if (stepIndex % JOB_INTERVAL === 0) {
        await this.runJobsAndDeletion();
      }
    }
  }
}

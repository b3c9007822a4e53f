import { importAuthUsers } from '../../../dev/importAuthUsers.mjs';
import { getCalendarDate } from '../../domain/time.js';
import { createClub } from '../../testing/clubs.js';
import { createIsolatedContext, readDocument, writeDocument } from '../../testing/emulator.js';
import { createLiveSession } from '../../testing/liveSessions.js';
import { createMatch } from '../../testing/matches.js';
import { createPlayer, createPlayers } from '../../testing/players.js';
import { createPost } from '../../testing/posts.js';
import { runCommandAs } from '../../testing/runCommandAs.js';
import { createTournament, readCatalogEntries } from '../../testing/tournaments.js';
import { DAILY_LIMITS } from '../shared/dailyLimits.js';
import { listReports, removeContent } from './moderation.js';
import { liftSuspension, suspendAccount } from './suspension.js';

let context;
let reporter;
let author;
let postTarget;

const sendReport = (changes) =>
  runCommandAs(context, reporter, 'safety', 'sendReport', {
    ...postTarget,
    reason: 'spam',
    comment: '',
    ...changes,
  });
const countDocuments = async (collection) => (await context.db.collection(collection).get()).size;

beforeEach(async () => {
  context = createIsolatedContext();
  reporter = await createPlayer({}, context);
  author = await createPlayer({ isRanked: true, matchCount: 1 }, context);
  const post = await createPost({ uploaderId: author.id, caption: 'Cheap rackets' }, context);
  postTarget = { targetType: 'post', targetId: post.id };
});

describe('reports', () => {
  test('a report is listed with the text and the author of its target', async () => {
    await sendReport();
    expect(await listReports(context)).toMatchObject([
      { reason: 'spam', targetText: 'Cheap rackets', reportedUserId: author.id },
    ]);
  });

  test('a player has one report per target', async () => {
    await sendReport();
    await sendReport({ reason: 'harassment' });
    expect(await listReports(context)).toMatchObject([{ reason: 'harassment' }]);
  });

  test('a report sent again after a lost response counts once', async () => {
    await sendReport();
    await sendReport();
    expect((await readDocument(`usage/${reporter.id}`, context)).counts).toEqual({ reports: 1 });
  });

  test('the reason "other" needs a comment', () =>
    expect(sendReport({ reason: 'other' })).toBeRefusedWith('invalidInput'));

  test('a missing target cannot be reported', () =>
    expect(sendReport({ targetId: 'unknown' })).toBeRefusedWith('notFound'));

  test('a report past the daily limit is refused', async () => {
    const date = getCalendarDate(context.currentTime);
    const counts = { reports: DAILY_LIMITS.reports };
    await writeDocument(`usage/${reporter.id}`, { date, counts }, context);
    await expect(sendReport()).toBeRefusedWith('dailyLimitReached');
  });
});

describe('removeContent', () => {
  test('deletes a post and closes its reports', async () => {
    await sendReport();
    await removeContent(context, postTarget);
    expect([await countDocuments('posts'), await countDocuments('reports')]).toEqual([0, 0]);
  });

  test('closes the reports of a post that is already gone', async () => {
    await sendReport();
    await context.db.doc(`posts/${postTarget.targetId}`).delete();
    await removeContent(context, postTarget);
    expect(await countDocuments('reports')).toBe(0);
  });

  test('refuses an unknown id', () =>
    expect(removeContent(context, { ...postTarget, targetId: 'unknown' })).toBeRefusedWith(
      'notFound',
    ));

  test('takes a tournament out of the catalog', async () => {
    const { id } = await createTournament({}, context);
    await removeContent(context, { targetType: 'tournament', targetId: id });
    expect(await readCatalogEntries(context)).toEqual([]);
  });

  test('deletes a live session', async () => {
    const match = await createMatch({ players: await createPlayers(4, {}, context) }, context);
    await createLiveSession(match, {}, context);
    await removeContent(context, { targetType: 'liveSession', targetId: match.id });
    expect(await countDocuments('liveSessions')).toBe(0);
  });

  test('leaves no follow, membership or publication of a club', async () => {
    const { id: clubId } = await createClub({ managerIds: [author.id] }, context);
    const target = { targetType: 'club', targetId: clubId };
    const member = await createPlayer({ homeClubId: clubId }, context);
    await runCommandAs(context, member, 'players', 'setFollow', { ...target, isFollowing: true });
    await createTournament({ clubId }, context);
    const clubAuthor = { uploaderId: author.id, authorType: 'club', authorId: clubId };
    const post = await createPost(clubAuthor, context);

    await removeContent(context, target);

    expect(await readDocument(`users/${member.id}`, context)).toMatchObject({
      homeClubId: null,
      followingCount: 0,
    });
    expect(await readDocument(`posts/${post.id}`, context)).toBeNull();
    expect([await countDocuments('clubs'), await countDocuments('tournaments')]).toEqual([0, 0]);
  });
});

describe('suspension', () => {
  const readAuthor = () => readDocument(`users/${author.id}`, context);
  const readIsDisabled = async () => (await context.auth.getUser(author.id)).disabled;

  beforeEach(async () => {
    await importAuthUsers(context.auth, [author]);
    await suspendAccount(context, author.id);
  });

  test('takes the player out of rankings and search', async () => {
    expect(await readAuthor()).toMatchObject({ isRanked: false, searchPrefixes: [] });
  });

  test('disables sign-in', async () => {
    expect(await readIsDisabled()).toBe(true);
  });

  test('refuses the commands of a token issued before it', () =>
    expect(runCommandAs(context, author, 'account', 'exportData', {})).toBeRefusedWith(
      'inactiveAccount',
    ));

  test('lifting it restores the account as it was', async () => {
    await liftSuspension(context, author.id);
    expect([await readAuthor(), await readIsDisabled()]).toEqual([author, false]);
  });
});

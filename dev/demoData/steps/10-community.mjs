import { getFollowId } from '../../../functions/domain/follows.js';
import { MEDIA_CONFIGURATION_PATH } from '../../../functions/src/feed/mediaBaseUrl.js';
import { importAuthUsers } from '../../importAuthUsers.mjs';
import { TEST_ACCOUNTS } from '../../testAccounts.mjs';
import { MEDIA_BASE_URL } from '../../devServerUrls.mjs';
import { writeDocuments } from '../writeDocuments.mjs';

export async function seed({ db, auth }, { players, clubs, follows }) {
  const countFollowers = (id) => follows.filter((follow) => follow.targetId === id).length;

  function createPlayerEntries(player) {
    const ownFollows = follows.filter((follow) => follow.followerId === player.id);
    const getFollowedIds = (targetType) =>
      ownFollows
        .filter((follow) => follow.targetType === targetType)
        .map((follow) => follow.targetId);
    const counters = {
      followerCount: countFollowers(player.id),
      followingCount: ownFollows.length,
    };
    const relations = {
      followedUserIds: getFollowedIds('user'),
      followedClubIds: getFollowedIds('club'),
      hiddenUserIds: [],
    };
    return [
      [`users/${player.id}`, { ...player, ...counters }],
      [`relations/${player.id}`, relations],
      [`settings/${player.id}`, { language: 'fr', mutedCategories: [] }],
    ];
  }

  await importAuthUsers(auth, TEST_ACCOUNTS);
  await writeDocuments(db, [
    [MEDIA_CONFIGURATION_PATH, { baseUrl: MEDIA_BASE_URL }],
    ...players.flatMap(createPlayerEntries),
    ...clubs.map((club) => [
      `clubs/${club.id}`,
      { ...club, followerCount: countFollowers(club.id) },
    ]),
    ...follows.map((follow) => [`follows/${getFollowId(follow)}`, follow]),
  ]);
}

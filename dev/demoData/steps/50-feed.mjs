import { createPostFields, STORY_LIFETIME_MS } from '../../../functions/domain/feed/posts.js';
import { EMOJIS, getReactionId } from '../../../functions/domain/feed/reactions.js';
import { HOUR_MS } from '../../../functions/domain/time.js';
import { createRandom } from '../createRandom.mjs';
import { getDemoMediaUrl } from '../../devServerUrls.mjs';
import { writeDocuments } from '../writeDocuments.mjs';

const LATEST_WIN = 'latestWin';
const EMOJI_WEIGHTS = { fire: 8, clap: 5, laugh: 1, wow: 2 };

// [age in hours, author id without `demo-`, kind, caption, ...attachments]
// prettier-ignore
const POSTS = [
  [2, 'leo', 'post', 'Menés, bousculés, mais jamais sortis du match. Vamos !', 'court-1.jpg', LATEST_WIN],
  [4, 'club-canuts', 'announcement', 'Americano jeudi à 19 h : 16 places, tous niveaux, balles fournies. Inscriptions à l’accueil, et planche de charcuterie pour tout le monde après les matchs.'],
  [7, 'ines', 'post', 'Le point de la soirée. Oui, le lob était voulu.', 'rally.mp4'],
  [11, 'hugo', 'post', 'Il nous manque un joueur de droite samedi matin. Qui est chaud ?'],
  [20, 'club-confluent', 'news', 'Les nouveaux projecteurs sont posés : les pistes 1 à 4 restent ouvertes jusqu’à 23 h.', 'court-2.jpg'],
  [26, 'player-0', 'post', 'Nouvelle pala, plus aucune excuse.', 'court-6.jpg'],
  [31, 'camille', 'post', 'La bandeja commence enfin à rester dans la cage.', LATEST_WIN],
  [45, 'club-canuts', 'photo', 'Le podium de notre tournoi interne. Bravo aux 24 équipes !', 'court-8.jpg'],
  [52, 'organizer', 'post', 'La coupe du prochain P250 est arrivée. Il ne manque plus que ton nom dessus 🏆', 'court-7.jpg'],
  [60, 'player-1', 'post', 'Trois jours de stage au soleil. Le retour à Lyon va piquer.', 'court-3.jpg'],
  [75, 'manager', 'post', 'Ça faisait longtemps que je n’avais pas autant couru.', LATEST_WIN],
  [90, 'club-canuts', 'news', 'Gazon tout neuf sur les pistes couvertes. Le rebond est plus franc, viens l’essayer !', 'court-4.jpg'],
  [104, 'player-2', 'post', 'Objectif de l’année : arrêter de smasher depuis le fond de la piste.'],
  [120, 'camille', 'post', 'Dernier créneau de la journée, et la plus belle lumière.', 'court-1.jpg'],
  [140, 'club-canuts', 'photo', 'La piste centrale vue du ciel.', 'court-5.jpg'],
  [165, 'hugo', 'post', 'Revanche prise. La belle, c’est quand vous voulez.', LATEST_WIN],
  [190, 'club-confluent', 'announcement', 'L’école de padel ouvre un groupe débutants le mardi à 18 h 30. La première séance est offerte.'],
  [215, 'club-canuts', 'photo', 'Nocturne du vendredi, complet comme toujours.', 'court-2.jpg'],
  [240, 'ines', 'post', 'Premier tournoi, premier podium !', 'court-8.jpg'],
  [270, 'club-canuts', 'announcement', 'La piste 3 est fermée lundi matin, le temps de changer une vitre.'],
  [300, 'leo', 'post', 'La vitre est ton amie. Je me le répète à chaque point.'],
  [340, 'club-canuts', 'photo', 'Les palas de test sont à l’accueil.', 'court-6.jpg'],
  [380, 'camille', 'post', 'Vacances : une valise, deux palas.', 'court-3.jpg'],
  [420, 'club-canuts', 'photo', 'Coucher de soleil sur la Croix-Rousse.', 'court-1.jpg'],
  [470, 'club-canuts', 'photo', 'La coupe des interclubs reste à la maison.', 'court-7.jpg'],
  [30, 'club-gratte-ciel', 'news', 'Deux pistes couvertes de plus dès le mois prochain.', 'court-4.jpg'],
  [1, 'leo', 'story', 'Piste réservée, on arrive 🎾', 'story-3.jpg'],
  [3, 'leo', 'story', 'Ce ciel pour finir la séance', 'story-1.jpg'],
  [2, 'ines', 'story', 'Padel les pieds dans le sable', 'story-2.jpg'],
  [4, 'hugo', 'story', 'On remet ça la semaine prochaine ?', LATEST_WIN],
  [5, 'club-canuts', 'story', 'Qui repart avec dimanche ?', 'story-4.jpg'],
  [6, 'player-0', 'story', 'Quel échange !', 'rally.mp4'],
];

async function findLatestWinId(db, userId, endTime) {
  const { docs } = await db.collection('matchRecords').where('userId', '==', userId).get();
  const [latestWin] = docs
    .map((snapshot) => snapshot.data())
    .filter(({ isWin, playedAt }) => isWin && playedAt.toMillis() < endTime)
    .sort((left, right) => right.playedAt.toMillis() - left.playedAt.toMillis());
  return latestWin?.matchId;
}

async function buildPost({ db, currentTime }, clubs, row) {
  const [ageHours, authorName, kind, caption, ...attachments] = row;
  const authorId = `demo-${authorName}`;
  const club = clubs.find(({ id }) => id === authorId);
  const uploaderId = club?.managerIds[0] ?? authorId;
  const createdAt = currentTime - ageHours * HOUR_MS;
  const fileName = attachments.find((attachment) => attachment !== LATEST_WIN);

  const fields = createPostFields({
    uploaderId,
    authorType: club ? 'club' : 'user',
    authorId,
    kind,
    caption: caption.replace(/ ([!?:])/g, '\u00a0$1'),
    mediaUrl: fileName && getDemoMediaUrl(uploaderId, fileName),
    mediaType: fileName && (fileName.endsWith('.mp4') ? 'video' : 'photo'),
    matchId: attachments.includes(LATEST_WIN)
      ? await findLatestWinId(db, authorId, createdAt)
      : null,
    expiresAt: kind === 'story' ? createdAt + STORY_LIFETIME_MS : null,
  });
  return { ...fields, createdAt };
}

function createReactions(random, postId, followerIds) {
  const emojis = Object.keys(EMOJIS).map((value) => ({ value, weight: EMOJI_WEIGHTS[value] }));
  return random.helpers
    .arrayElements(followerIds, { min: 5, max: 18 })
    .map((userId) => ({ postId, userId, emoji: random.helpers.weightedArrayElement(emojis) }));
}

export async function seed(context, { clubs, follows }) {
  const random = createRandom(50);
  const posts = await Promise.all(POSTS.map((row) => buildPost(context, clubs, row)));

  const entries = posts.flatMap((post, index) => {
    const postId = `demo-post-${index}`;
    const followerIds = follows
      .filter(({ targetId }) => targetId === post.authorId)
      .map(({ followerId }) => followerId);
    const reactions = createReactions(random, postId, followerIds);
    const reactionCounts = {};
    for (const { emoji } of reactions) {
      reactionCounts[emoji] = (reactionCounts[emoji] ?? 0) + 1;
    }
    return [
      [`posts/${postId}`, { ...post, reactionCounts }],
      ...reactions.map((reaction) => [`reactions/${getReactionId(reaction)}`, reaction]),
    ];
  });
  await writeDocuments(context.db, entries);
}

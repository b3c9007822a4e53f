import { AppError } from '../../domain/AppError.js';
import { getCalendarDate } from '../../domain/time.js';
import { getDocument } from './documents.js';

export const DAILY_LIMITS = {
  matches: 50,
  invitations: 300,
  follows: 500,
  blocks: 200,
  reports: 30,
  clubs: 3,
  managers: 30,
  tournaments: 100,
  unverifiedClubTournaments: 5,
  liveSessions: 50,
  exports: 10,
};

/**
 * Counts `amounts` (by limit name) against the caller's limits for the day in Paris.
 * It reads and then writes, so call it after the transaction's other reads.
 */
export async function consumeDailyLimits(transaction, { db, callerId, currentTime }, amounts) {
  const reference = db.doc(`usage/${callerId}`);
  const usage = await getDocument(transaction, reference);
  const date = getCalendarDate(currentTime);
  const counts = usage?.date === date ? usage.counts : {};

  for (const [name, amount] of Object.entries(amounts)) {
    const limit = DAILY_LIMITS[name];
    counts[name] = (counts[name] ?? 0) + amount;
    if (counts[name] > limit) {
      throw new AppError('dailyLimitReached', `Daily limit reached: name=${name}, limit=${limit}`, {
        values: { context: name, limit },
      });
    }
  }
  transaction.set(reference, { date, counts });
}

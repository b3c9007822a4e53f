import { AppError } from '../../domain/AppError.js';
import { openReportsQuery, targetReportsQuery } from '../../domain/queries/safety.js';
import { REPORT_TARGETS } from '../../domain/safety/reports.js';
import { removeTournament } from '../clubs/publishedTournaments.js';
import { deletePost } from '../feed/deletePost.js';
import { deleteDocuments, getAllDocuments } from '../shared/bulkOperations.js';
import { buildQuery, getDocument } from '../shared/documents.js';
import { removeClub } from './removeClub.js';
import { removeLiveSession } from './removeLiveSession.js';

const REMOVERS = {
  post: deletePost,
  story: deletePost,
  club: removeClub,
  tournament: removeTournament,
  liveSession: removeLiveSession,
};

function readTarget({ db }, { targetType, targetId }) {
  return getDocument(db, db.doc(`${REPORT_TARGETS[targetType].collection}/${targetId}`));
}

/** Returns the open reports, oldest first, each with what its target shows now. */
export async function listReports(context) {
  const reports = await getAllDocuments(context.db, openReportsQuery);
  return Promise.all(
    reports.map(async (report) => {
      const target = await readTarget(context, report);
      return {
        ...report,
        isTargetPresent: target !== null,
        targetText: target?.[REPORT_TARGETS[report.targetType].textField],
        targetMediaUrl: target?.mediaUrl ?? target?.avatarUrl ?? target?.logoUrl ?? undefined,
      };
    }),
  );
}

/** Deletes the reports about `target`, a `{ targetType, targetId }`, and resolves their count. */
export async function closeReports({ db }, target) {
  const { count } = (await buildQuery(db, targetReportsQuery, target).count().get()).data();
  await deleteDocuments(db, targetReportsQuery, target);
  return count;
}

/** The reports are closed also when the content has expired or its author has deleted it. */
export async function removeContent(context, target) {
  const { targetType, targetId } = target;
  const content = await readTarget(context, target);
  if (content) {
    await REMOVERS[targetType](context, content);
  }
  const reportCount = await closeReports(context, target);
  if (!content && reportCount === 0) {
    throw new AppError('notFound', `Content not found: ${targetType}=${targetId}`);
  }
  return reportCount;
}

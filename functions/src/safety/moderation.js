import { AppError } from '../../domain/AppError.js';
import { openReportsQuery, targetReportsQuery } from '../../domain/queries/safety.js';
import { REPORT_TARGETS } from '../../domain/safety/reports.js';
import { removeTournament } from '../clubs/publishedTournaments.js';
import { deletePost } from '../feed/deletePost.js';
import { deleteDocuments, getAllDocuments } from '../shared/bulkOperations.js';
import { getDocument } from '../shared/documents.js';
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
        targetMediaUrl: target?.mediaUrl ?? target?.avatarUrl ?? undefined,
      };
    }),
  );
}

/** `target` is `{ targetType, targetId }`. A handled report is deleted. */
export function closeReports({ db }, target) {
  return deleteDocuments(db, targetReportsQuery, target);
}

export async function removeContent(context, target) {
  const { targetType, targetId } = target;
  const content = await readTarget(context, target);
  if (!content) {
    throw new AppError('notFound', `Content not found: ${targetType}=${targetId}`);
  }
  await REMOVERS[targetType](context, content);
  await closeReports(context, target);
}

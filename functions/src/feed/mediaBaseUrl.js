// Every phone that shows a media URL contacts its host, so players may store only URLs of the media
// store. Without a base URL, which only an operator sets, they may store none.
import { AppError } from '../../domain/AppError.js';
import { isUploadedBy } from '../../domain/feed/media.js';
import { getDocument } from '../shared/documents.js';

export const MEDIA_CONFIGURATION_PATH = 'configuration/media';

export async function setMediaBaseUrl({ db }, baseUrl) {
  if (!/^https:\/\/[\w.-]+(:\d+)?(\/[\w.-]+)*$/.test(baseUrl)) {
    throw new AppError(
      'invalidInput',
      `Expected an https URL without a query or a final slash: baseUrl=${baseUrl}`,
    );
  }
  await db.doc(MEDIA_CONFIGURATION_PATH).set({ baseUrl });
}

/** The server's form of the `isOwnMediaUrl` rule. */
export async function assertOwnMediaUrl({ db, callerId }, url) {
  const configuration = await getDocument(db, db.doc(MEDIA_CONFIGURATION_PATH));
  const isInMediaStore = configuration !== null && url.startsWith(`${configuration.baseUrl}/`);
  if (!isInMediaStore || !isUploadedBy(url, callerId)) {
    throw new AppError('forbidden', `Not an upload of the caller: callerId=${callerId}`);
  }
}

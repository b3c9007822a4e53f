import { splitIntoChunks } from '../../functions/domain/collections.js';
import { encodeTimes } from '../../functions/domain/timeFields.js';

const BATCH_SIZE = 500;

/** Merges each `[path, data]` pair into its document. An `id` field is left out. */
export async function writeDocuments(db, entries) {
  for (const chunk of splitIntoChunks([...entries], BATCH_SIZE)) {
    const batch = db.batch();
    for (const [path, { id, ...data }] of chunk) {
      batch.set(db.doc(path), encodeTimes(data), { merge: true });
    }
    await batch.commit();
  }
}

import { logger } from 'firebase-functions/logger';
import { getCursor, getQueryClauses } from '../../domain/queryDefinition.js';
import { decodeTimes } from '../../domain/timeFields.js';

const PAGE_SIZE = 200;

/** Returns `{ id, ...fields }` with times in milliseconds, or null for a missing document. */
export function readSnapshot(snapshot) {
  return snapshot?.exists ? { ...decodeTimes(snapshot.data()), id: snapshot.id } : null;
}

/** `reader` is the database or a transaction. Missing documents are null. */
export async function getDocuments(reader, references) {
  return references.length === 0 ? [] : (await reader.getAll(...references)).map(readSnapshot);
}

export async function getDocument(reader, reference) {
  const [document] = await getDocuments(reader, [reference]);
  return document;
}

export function buildQuery(db, definition, parameters, cursor) {
  const clauses = getQueryClauses(definition, parameters, cursor);
  let query = db.collection(definition.collection);
  for (const condition of clauses.where) {
    query = query.where(...condition);
  }
  for (const order of clauses.orderBy) {
    query = query.orderBy(...order);
  }
  return clauses.startAfter ? query.startAfter(...clauses.startAfter) : query;
}

/** Yields every result of the query, one page of decoded documents at a time. */
export async function* iteratePages(db, definition, parameters = {}) {
  let cursor;
  do {
    const snapshot = await buildQuery(db, definition, parameters, cursor).limit(PAGE_SIZE).get();
    const documents = snapshot.docs.map(readSnapshot);
    cursor = documents.length === PAGE_SIZE ? getCursor(definition, documents.at(-1)) : undefined;
    if (documents.length > 0) {
      yield documents;
    }
  } while (cursor);
}

/** Calls `processDocument` on every result. A failure is logged and does not stop the others. */
export async function processEachDocument(db, definition, parameters, processDocument) {
  for await (const documents of iteratePages(db, definition, parameters)) {
    for (const document of documents) {
      try {
        await processDocument(document);
      } catch (error) {
        logger.error(`Processing failed: path=${definition.collection}/${document.id}`, error);
      }
    }
  }
}

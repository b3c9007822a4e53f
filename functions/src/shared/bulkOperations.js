import { iteratePages } from './documents.js';

/** Awaits `processDocument` on every result in turn, and stops at the first failure. */
export async function forEachDocument(db, definition, parameters, processDocument) {
  for await (const documents of iteratePages(db, definition, parameters)) {
    for (const document of documents) {
      await processDocument(document);
    }
  }
}

/** Calls `addWrites(batch, document, reference)` on every result, and commits a batch per page. */
export async function writeEachDocument(db, definition, parameters, addWrites) {
  for await (const documents of iteratePages(db, definition, parameters)) {
    const batch = db.batch();
    for (const document of documents) {
      addWrites(batch, document, db.doc(`${definition.collection}/${document.id}`));
    }
    await batch.commit();
  }
}

export function deleteDocuments(db, definition, parameters) {
  return writeEachDocument(db, definition, parameters, (batch, _document, reference) =>
    batch.delete(reference),
  );
}

export async function getAllDocuments(db, definition, parameters) {
  const documents = [];
  await forEachDocument(db, definition, parameters, (document) => documents.push(document));
  return documents;
}

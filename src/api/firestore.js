// Documents leave this module as `{ id, ...fields }` with times in milliseconds, so they can be
// stored as JSON. Reads come from the server: offline, the SDK's cache would answer with empty
// results, which would replace the stored copies.
import { getCursor, getQueryClauses } from '@rebond/functions/domain/queryDefinition';
import { decodeTimes, encodeTimes } from '@rebond/functions/domain/timeFields';
import {
  collection,
  deleteDoc,
  doc,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  setDoc,
  startAfter,
  updateDoc,
  where,
} from 'firebase/firestore';
import { assertOnline } from './errors';

export const PAGE_SIZE = 20;

function readSnapshot(snapshot) {
  if (!snapshot.exists()) {
    return null;
  }
  // Search prefixes serve queries only, and would double the size of the stored cache.
  const { searchPrefixes, ...fields } = snapshot.data({ serverTimestamps: 'estimate' });
  return { ...decodeTimes(fields), id: snapshot.id };
}

function buildQuery({ firestore }, definition, parameters, { pageSize, cursor }) {
  const clauses = getQueryClauses(definition, parameters, cursor);
  return query(
    collection(firestore, definition.collection),
    ...clauses.where.map((condition) => where(...condition)),
    ...clauses.orderBy.map((order) => orderBy(...order)),
    ...(clauses.startAfter ? [startAfter(...clauses.startAfter)] : []),
    ...(pageSize ? [limit(pageSize)] : []),
  );
}

function watchTarget(target, read) {
  return (onData, onError) => {
    let hasServerData = false;
    const handleSnapshot = (snapshot) => {
      hasServerData ||= !snapshot.metadata.fromCache;
      if (hasServerData) {
        onData(read(snapshot));
      }
    };
    return onSnapshot(target, { includeMetadataChanges: true }, handleSnapshot, onError);
  };
}

/** Returns a random id, so that a retried write names the same document or operation. */
export function createDocumentId({ firestore }) {
  return doc(collection(firestore, 'ids')).id;
}

export async function fetchDocument({ firestore }, path) {
  return readSnapshot(await getDocFromServer(doc(firestore, path)));
}

export async function fetchDocuments(firebase, definition, parameters, options = {}) {
  const { pageSize = PAGE_SIZE, cursor } = options;
  const target = buildQuery(firebase, definition, parameters, { pageSize, cursor });
  return (await getDocsFromServer(target)).docs.map(readSnapshot);
}

/** Returns `{ items, nextCursor }`; `nextCursor` is null on the last page. */
export async function fetchPage(firebase, definition, parameters, options = {}) {
  const { pageSize = PAGE_SIZE, cursor } = options;
  const items = await fetchDocuments(firebase, definition, parameters, { pageSize, cursor });
  const isFullPage = items.length === pageSize;
  return { items, nextCursor: isFullPage ? getCursor(definition, items[pageSize - 1]) : null };
}

export async function countDocuments(firebase, definition, parameters) {
  const snapshot = await getCountFromServer(buildQuery(firebase, definition, parameters, {}));
  return snapshot.data().count;
}

/** Returns a `watch` function for `createLiveQueryOptions`. */
export function watchDocument({ firestore }, path) {
  return (onData, onError) => watchTarget(doc(firestore, path), readSnapshot)(onData, onError);
}

/** Returns a `watch` function for `createLiveQueryOptions`. */
export function watchDocuments(firebase, definition, parameters, options = {}) {
  const { pageSize = PAGE_SIZE, cursor } = options;
  return (onData, onError) =>
    watchTarget(buildQuery(firebase, definition, parameters, { pageSize, cursor }), (snapshot) =>
      snapshot.docs.map(readSnapshot),
    )(onData, onError);
}

// Offline, the SDK keeps a write in memory only, where closing the app would lose it.

export async function setDocument({ firestore }, path, data) {
  assertOnline();
  await setDoc(doc(firestore, path), encodeTimes(data));
}

export async function updateDocument({ firestore }, path, changes) {
  assertOnline();
  await updateDoc(doc(firestore, path), encodeTimes(changes));
}

export async function deleteDocument({ firestore }, path) {
  assertOnline();
  await deleteDoc(doc(firestore, path));
}

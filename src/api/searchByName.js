import { getQueryPrefixes, matchesSearchText } from '@rebond/functions/domain/searchText';
import { fetchDocuments } from './firestore';

/**
 * Finds players or clubs through their `searchPrefixes`. It queries `region` apart from the whole
 * country, so that a common name still finds those nearby, and lists them first.
 */
export async function searchByName(firebase, definition, options) {
  const { queryText, nameField, region, ...parameters } = options;
  const requests = [region, null].flatMap((searchedRegion) =>
    getQueryPrefixes(queryText).map((prefix) =>
      fetchDocuments(firebase, definition, { ...parameters, prefix, region: searchedRegion }),
    ),
  );
  const documents = (await Promise.all(requests)).flat();
  const uniqueDocuments = new Map(documents.map((result) => [result.id, result]));
  return [...uniqueDocuments.values()].filter((result) =>
    matchesSearchText(result[nameField], queryText),
  );
}

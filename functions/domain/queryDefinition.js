/**
 * A Firestore query described as data, so that the app, the server and the index generator share it.
 *
 * @typedef {object} QueryDefinition
 * @property {string} collection
 * @property {Record<string, [field: string, operator: string]>} [filters] By parameter name.
 * @property {Record<string, [field: string, operator: string]>} [optionalFilters]
 *   Skipped when their parameter is null or undefined.
 * @property {[field: string, direction: 'asc'|'desc'][]} [orderBy] Lists every range field.
 */
import { encodeFieldValue } from './timeFields.js';

/** Firestore's limit on the values of an `in` filter. */
export const MAX_DISJUNCTION_COUNT = 30;

export function getConditions({ filters = {}, optionalFilters = {} }, parameters) {
  const activeOptionalFilters = Object.entries(optionalFilters).filter(
    ([name]) => parameters[name] !== undefined && parameters[name] !== null,
  );
  return [...Object.entries(filters), ...activeOptionalFilters].map(
    ([name, [field, operator]]) => ({ field, operator, value: parameters[name] }),
  );
}

/** Returns the arguments of each `where`, `orderBy` and `startAfter` call of a query. */
export function getQueryClauses(definition, parameters, cursor) {
  const order = definition.orderBy ?? [];
  const lastDirection = order[order.length - 1]?.[1] ?? 'asc';
  return {
    where: getConditions(definition, parameters).map(({ field, operator, value }) => [
      field,
      operator,
      encodeFieldValue(field, value),
    ]),
    orderBy: [...order, ['__name__', lastDirection]],
    startAfter: cursor?.map((value, index) => encodeFieldValue(order[index]?.[0] ?? 'id', value)),
  };
}

/** Returns the JSON-safe position of a decoded `document` in the order of `definition`. */
export function getCursor(definition, document) {
  return [...(definition.orderBy ?? []).map(([field]) => document[field]), document.id];
}

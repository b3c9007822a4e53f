const RANGE_OPERATORS = ['<', '<=', '>', '>=', '!=', 'not-in'];
const ORDERS = { asc: 'ASCENDING', desc: 'DESCENDING' };

const isRange = ([, operator]) => RANGE_OPERATORS.includes(operator);

function toIndexField([fieldPath, operator]) {
  return operator.startsWith('array-contains')
    ? { fieldPath, arrayConfig: 'CONTAINS' }
    : { fieldPath, order: ORDERS.asc };
}

/**
 * Returns the composite indexes that serve `definition` with any subset of its optional filters.
 * Firestore merges indexes that end in the same order, so each optional filter needs only one.
 */
export function getRequiredIndexes(definition) {
  const { collection, filters = {}, optionalFilters = {}, orderBy = [] } = definition;
  const unorderedRange = [...Object.values(filters), ...Object.values(optionalFilters)]
    .filter(isRange)
    .find(([field]) => !orderBy.some(([orderField]) => orderField === field));
  if (unorderedRange) {
    throw new Error(`Range field missing from orderBy: ${collection}.${unorderedRange[0]}`);
  }
  if (orderBy.length === 0) {
    return [];
  }

  const getEqualityFields = (filtersByName) =>
    Object.values(filtersByName)
      .filter((filter) => !isRange(filter))
      .map(toIndexField);
  const requiredFields = getEqualityFields(filters);
  const orderFields = orderBy.map(([fieldPath, direction]) => ({
    fieldPath,
    order: ORDERS[direction],
  }));

  return [[], ...getEqualityFields(optionalFilters).map((field) => [field])]
    .map((optionalFields) => [...requiredFields, ...optionalFields, ...orderFields])
    .filter((fields) => fields.length > 1)
    .map((fields) => ({ collectionGroup: collection, queryScope: 'COLLECTION', fields }));
}

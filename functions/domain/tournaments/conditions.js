const COMPARISONS = {
  '==': (fieldValue, value) => fieldValue === value,
  '<=': (fieldValue, value) => fieldValue <= value,
  '>=': (fieldValue, value) => fieldValue >= value,
  in: (fieldValue, values) => values.includes(fieldValue),
};

/** Evaluates a query's `conditions`, from `getConditions`, on a catalog entry. */
export function createPredicate(conditions) {
  return (entry) =>
    conditions.every(({ field, operator, value }) => COMPARISONS[operator](entry[field], value));
}

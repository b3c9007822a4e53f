// Code handles times as epoch milliseconds, and Firestore stores them as timestamps.
// A time field is named `at` or ends with `At`.

function isPlainObject(value) {
  const prototype = value !== null && typeof value === 'object' && Object.getPrototypeOf(value);
  return Boolean(prototype) && Object.getPrototypeOf(prototype) === null;
}

function mapLeaves(value, convert, fieldName) {
  if (Array.isArray(value)) {
    return value.map((item) => mapLeaves(item, convert, fieldName));
  }
  if (isPlainObject(value)) {
    return Object.fromEntries(
      Object.entries(value).map(([name, item]) => [name, mapLeaves(item, convert, name)]),
    );
  }
  return convert(fieldName, value);
}

export function encodeFieldValue(fieldName, value) {
  const isTimeField = fieldName === 'at' || fieldName.endsWith('At');
  return isTimeField && typeof value === 'number' ? new Date(value) : value;
}

/** Prepares `data` for a write. */
export function encodeTimes(data) {
  return mapLeaves(data, encodeFieldValue);
}

export function decodeTimes(data) {
  return mapLeaves(data, (_fieldName, value) =>
    typeof value?.toMillis === 'function' ? Math.floor(value.toMillis()) : value,
  );
}

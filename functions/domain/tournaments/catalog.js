// The catalog holds a summary of every listed tournament, split over a fixed number of shards.
// The manifest maps each shard's id to the version of its content.

export const MANIFEST_PATH = 'tournamentCatalog/manifest';
export const SHARD_COUNT = 128;

const ENTRY_FIELDS = [
  'id',
  'name',
  'type',
  'category',
  'level',
  'gender',
  'startDate',
  'endDate',
  'startTime',
  'region',
  'venueText',
  'city',
  'lat',
  'lng',
  'surface',
  'federation',
  'status',
  'isSample',
  'clubId',
  'isClubUnverified',
];

/** Returns the JSON text of a shard: each distinct value once, and rows of indexes into them. */
export function encodeShard(tournaments) {
  const indexesByValue = new Map();
  const getValueIndex = (value) => {
    if (!indexesByValue.has(value)) {
      indexesByValue.set(value, indexesByValue.size);
    }
    return indexesByValue.get(value);
  };
  const rows = tournaments.map((tournament) =>
    ENTRY_FIELDS.map((field) => getValueIndex(tournament[field])),
  );
  return JSON.stringify({ values: [...indexesByValue.keys()], rows });
}

/** Returns the entries of a shard. Throws when `content` is corrupt. */
export function decodeShard(content) {
  const { values, rows } = JSON.parse(content);
  return rows.map((row) => {
    const entry = {};
    ENTRY_FIELDS.forEach((field, fieldIndex) => {
      entry[field] = values[row[fieldIndex]];
      if (entry[field] === undefined) {
        throw new Error(`Corrupt catalog shard: field=${field}, valueIndex=${row[fieldIndex]}`);
      }
    });
    return entry;
  });
}

export function splitIntoChunks(items, chunkSize) {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_chunk, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

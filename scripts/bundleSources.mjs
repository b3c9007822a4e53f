const DEVELOPMENT_PATH_PATTERN = /^\/?(dev|e2e|bench|src\/testing|functions\/testing)\//;

/** Source paths are either absolute or relative to `rootDirectory`, with a leading slash. */
export function findDevelopmentSources({ sources }, rootDirectory) {
  return sources.filter((source) =>
    DEVELOPMENT_PATH_PATTERN.test(source.replace(`${rootDirectory}/`, '')),
  );
}

/** Ranks the npm packages of a source map by the size of their bundled source files. */
export function getLargestPackages({ sources, sourcesContent }, packageCount) {
  const byteCounts = new Map();
  sources.forEach((source, index) => {
    const name = source.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1];
    if (!name) return;
    const byteCount = Buffer.byteLength(sourcesContent[index] ?? '');
    byteCounts.set(name, (byteCounts.get(name) ?? 0) + byteCount);
  });
  return [...byteCounts]
    .map(([name, byteCount]) => ({ name, byteCount }))
    .sort((first, second) => second.byteCount - first.byteCount)
    .slice(0, packageCount);
}

import { readdirSync, readFileSync } from 'node:fs';
import { getRequiredIndexes } from './getRequiredIndexes.mjs';

const RULES_DIRECTORY = new URL('../../rules/', import.meta.url);
const QUERIES_DIRECTORY = new URL('../../functions/domain/queries/', import.meta.url);

function listFiles(directory, extension) {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(extension))
    .sort()
    .map((fileName) => new URL(fileName, directory));
}

function buildRules() {
  const body = listFiles(RULES_DIRECTORY, '.rules')
    .map((file) => readFileSync(file, 'utf8').replace(/^(?=.)/gm, '    '))
    .join('\n');
  return `rules_version = '2';

// Generated from rules/*.rules by \`npm run generate:firestore\`. What is not allowed is denied.
service cloud.firestore {
  match /databases/{database}/documents {
${body}  }
}
`;
}

async function buildIndexes() {
  const modules = await Promise.all(
    listFiles(QUERIES_DIRECTORY, '.js').map((file) => import(file)),
  );
  const indexes = modules.flatMap(Object.values).flatMap(getRequiredIndexes);
  const uniqueIndexes = new Map(indexes.map((index) => [JSON.stringify(index), index]));
  return `${JSON.stringify({ indexes: [...uniqueIndexes.values()], fieldOverrides: [] }, null, 2)}\n`;
}

/** Returns the text of each generated file, by its path from the repository root. */
export async function buildFirestoreFiles() {
  return { 'firestore.rules': buildRules(), 'firestore.indexes.json': await buildIndexes() };
}

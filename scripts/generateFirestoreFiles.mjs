// Writes firestore.rules and firestore.indexes.json. With --check, fails if either is out of date.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { buildFirestoreFiles } from './firestore/buildFirestoreFiles.mjs';

const isCheck = process.argv.includes('--check');

for (const [path, text] of Object.entries(await buildFirestoreFiles())) {
  const file = new URL(`../${path}`, import.meta.url);
  if (existsSync(file) && readFileSync(file, 'utf8') === text) {
    console.log(`${path} is up to date`);
  } else if (isCheck) {
    console.error(`${path} is out of date: run \`npm run generate:firestore\``);
    process.exitCode = 1;
  } else {
    writeFileSync(file, text);
    console.log(`Wrote ${path}`);
  }
}

// Writes the sample tournaments. Town names and positions come from GeoNames (CC BY 4.0).
import { writeFileSync } from 'node:fs';
import Papa from 'papaparse';
import { createSampleRows } from './sampleTournaments/createSampleRows.mjs';

const OUTPUT_FILE = new URL('../functions/data/tournaments.csv', import.meta.url);

const rows = createSampleRows();
writeFileSync(OUTPUT_FILE, `${Papa.unparse(rows, { newline: '\n' })}\n`);
console.log(`Wrote functions/data/tournaments.csv: rowCount=${rows.length}`);

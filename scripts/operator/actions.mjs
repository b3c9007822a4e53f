import { InvalidArgumentError } from 'commander';
import { idSchema } from '../../functions/domain/schemas.js';
import { createAdminContext } from '../createAdminContext.mjs';

// JSON escapes the C0 controls; these can also move a terminal's cursor or reorder its text.
const UNESCAPED_CONTROLS = /[\u007f-\u009f\u202a-\u202e\u2066-\u2069]/g;

export function parseId(text) {
  if (!idSchema.required().isValidSync(text)) {
    throw new InvalidArgumentError('Expected a document id: letters, digits, "-" and "_".');
  }
  return text;
}

/** Returns a commander action that calls `run(context, ...commandArguments)`. */
export function withContext(run) {
  return async (...commandArguments) => run(await createAdminContext(), ...commandArguments);
}

/** Prints one JSON object a line, so that players' text cannot act on the terminal. */
export function printRecords(records) {
  for (const { createdAt, ...fields } of records) {
    const line = JSON.stringify({ ...fields, createdAt: new Date(createdAt) });
    console.log(line.replace(UNESCAPED_CONTROLS, '\ufffd'));
  }
  console.error(`Count: ${records.length}`);
}

import { buildMatch } from './buildMatch.js';
import { createId, sharedContext, writeDocument } from './emulator.js';

/** Writes the result of `buildMatch`. A validated match moves no points and has no records. */
export async function createMatch({ id = createId('match'), ...options }, context = sharedContext) {
  const match = buildMatch({ currentTime: context.currentTime, ...options });
  await writeDocument(`matches/${id}`, match, context);
  return { id, ...match };
}

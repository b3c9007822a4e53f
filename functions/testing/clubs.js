import { buildClub } from './buildClub.js';
import { createId, sharedContext, writeDocument } from './emulator.js';

export async function createClub({ id = createId('club'), ...fields }, context = sharedContext) {
  const club = buildClub(fields);
  await writeDocument(`clubs/${id}`, club, context);
  return { id, ...club };
}

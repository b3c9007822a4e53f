import { createEntry, getEntryPath } from '../domain/schedule/entries.js';
import { readDocument, sharedContext, writeDocument } from './emulator.js';

/** Adds `tournament` to the schedule of `player`, as the app does. */
export async function createScheduleEntry(player, tournament, reminder, context = sharedContext) {
  const { currentTime } = context;
  const entry = createEntry({ userId: player.id, tournament, reminder, currentTime });
  await writeDocument(getEntryPath(player.id, tournament.id), entry, context);
  return entry;
}

export function readScheduleEntry(player, tournament, context = sharedContext) {
  return readDocument(getEntryPath(player.id, tournament.id), context);
}

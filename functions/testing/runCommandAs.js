import { features } from '../src/features.js';
import { runCommand } from '../src/shared/runCommand.js';

/** Runs a command in this process, with the database and `currentTime` of `context`. */
export function runCommandAs(context, player, featureName, command, input) {
  const { commands } = features[featureName];
  return runCommand({ ...context, callerId: player.id }, commands, { command, input });
}

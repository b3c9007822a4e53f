import { Argument } from 'commander';
import { REPORT_TARGETS } from '../../functions/domain/safety/reports.js';
import { parseId, printRecords, withContext } from '../operator/actions.mjs';

const TARGET_TYPES = Object.keys(REPORT_TARGETS);
const CONTENT_TYPES = TARGET_TYPES.filter((targetType) => targetType !== 'user');

function addTargetCommand(program, name, targetTypes) {
  return program
    .command(name)
    .addArgument(new Argument('<targetType>', 'kind of target').choices(targetTypes))
    .argument('<targetId>', 'id of the target', parseId);
}

function addPlayerCommand(program, name) {
  return program.command(name).argument('<userId>', 'id of the player', parseId);
}

function registerReportCommands(program) {
  program
    .command('list-reports')
    .description('List the open reports, oldest first, with the current text of each target')
    .action(
      withContext(async (context) => {
        const { listReports } = await import('../../functions/src/safety/moderation.js');
        printRecords(await listReports(context));
      }),
    );

  addTargetCommand(program, 'remove-content', CONTENT_TYPES)
    .description('Delete the content for good, and close its reports')
    .action(
      withContext(async (context, targetType, targetId) => {
        const { removeContent } = await import('../../functions/src/safety/moderation.js');
        const reportCount = await removeContent(context, { targetType, targetId });
        console.log(`Removed: ${targetType}=${targetId}, closedReportCount=${reportCount}`);
      }),
    );

  addTargetCommand(program, 'close-reports', TARGET_TYPES)
    .description('Delete the reports about a target, and leave the target as it is')
    .action(
      withContext(async (context, targetType, targetId) => {
        const { closeReports } = await import('../../functions/src/safety/moderation.js');
        const reportCount = await closeReports(context, { targetType, targetId });
        console.log(`Closed the reports: ${targetType}=${targetId}, reportCount=${reportCount}`);
      }),
    );
}

function registerAccountCommands(program) {
  addPlayerCommand(program, 'suspend-account')
    .description('Stop a player from signing in and writing, and hide their profile')
    .action(
      withContext(async (context, userId) => {
        const { suspendAccount } = await import('../../functions/src/safety/suspension.js');
        await suspendAccount(context, userId);
        console.log(`Suspended: userId=${userId}`);
      }),
    );

  addPlayerCommand(program, 'lift-suspension')
    .description('Restore a suspended account, or let the player sign up again if it was deleted')
    .action(
      withContext(async (context, userId) => {
        const { liftSuspension } = await import('../../functions/src/safety/suspension.js');
        await liftSuspension(context, userId);
        console.log(`Lifted the suspension: userId=${userId}`);
      }),
    );

  addPlayerCommand(program, 'export-account')
    .description('Print the data of a player who cannot use the app, as JSON')
    .action(
      withContext(async (context, userId) => {
        const { createExport } = await import('../../functions/src/account/exportData.js');
        console.log(await createExport(context, userId));
      }),
    );

  addPlayerCommand(program, 'delete-account')
    .description('Delete for good the account of a player who cannot use the app')
    .action(
      withContext(async (context, userId) => {
        const { deletePlayer } = await import('../../functions/src/account/deleteAccount.js');
        await deletePlayer(context, userId);
        console.log(`Deleted: userId=${userId}`);
      }),
    );
}

export function registerCommands(program) {
  registerReportCommands(program);
  registerAccountCommands(program);
}

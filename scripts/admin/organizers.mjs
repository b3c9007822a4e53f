import { parseId, printRecords, withContext } from '../operator/actions.mjs';

function createRoleChange(isOrganizer) {
  return withContext(async (context, userId) => {
    const { setOrganizerRole } = await import('../../functions/src/clubs/organizerRole.js');
    await setOrganizerRole(context, userId, isOrganizer);
    console.log(`Updated: userId=${userId}, isOrganizer=${isOrganizer}`);
  });
}

export function registerCommands(program) {
  program
    .command('list-organizer-requests')
    .description('List the pending requests to become an organizer, oldest first')
    .action(
      withContext(async (context) => {
        const { listOrganizerRequests } =
          await import('../../functions/src/clubs/organizerRole.js');
        printRecords(await listOrganizerRequests(context));
      }),
    );

  program
    .command('grant-organizer')
    .description('Let a player publish tournaments, and notify them')
    .argument('<userId>', 'id of the player', parseId)
    .action(createRoleChange(true));

  program
    .command('revoke-organizer')
    .description('Stop a player from publishing and editing tournaments in their own name')
    .argument('<userId>', 'id of the player', parseId)
    .action(createRoleChange(false));

  program
    .command('decline-organizer')
    .description('Decline a pending request, and notify the player')
    .argument('<userId>', 'id of the player', parseId)
    .action(
      withContext(async (context, userId) => {
        const { declineOrganizerRequest } =
          await import('../../functions/src/clubs/organizerRole.js');
        await declineOrganizerRequest(context, userId);
        console.log(`Declined: userId=${userId}`);
      }),
    );
}

import { parseId, printRecords, withContext } from '../operator/actions.mjs';

function createVerificationChange(isVerified) {
  return withContext(async (context, clubId) => {
    const { setClubVerification } = await import('../../functions/src/clubs/clubStatus.js');
    await setClubVerification(context, clubId, isVerified);
    console.log(`Updated: clubId=${clubId}, isVerified=${isVerified}`);
  });
}

export function registerCommands(program) {
  program
    .command('list-unverified-clubs')
    .description('List the open clubs that are not verified')
    .action(
      withContext(async (context) => {
        const { listUnverifiedClubs } = await import('../../functions/src/clubs/clubStatus.js');
        printRecords(await listUnverifiedClubs(context));
      }),
    );

  program
    .command('verify-club')
    .description('Mark a club and its tournaments as verified, and notify its managers')
    .argument('<clubId>', 'id of the club', parseId)
    .action(createVerificationChange(true));

  program
    .command('unverify-club')
    .description('Mark a club and its tournaments as unverified')
    .argument('<clubId>', 'id of the club', parseId)
    .action(createVerificationChange(false));

  program
    .command('archive-club')
    .description('Close a club for good: remove its managers and cancel its upcoming tournaments')
    .argument('<clubId>', 'id of the club', parseId)
    .action(
      withContext(async (context, clubId) => {
        const { archiveClub } = await import('../../functions/src/clubs/clubStatus.js');
        await archiveClub(context, clubId);
        console.log(`Archived: clubId=${clubId}`);
      }),
    );
}

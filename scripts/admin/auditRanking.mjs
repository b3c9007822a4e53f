import { createAdminContext } from '../createAdminContext.mjs';

async function printDifferences() {
  const context = await createAdminContext();
  const { auditRanking } = await import('../../functions/src/ranking/auditRanking.js');
  const differences = await auditRanking(context);

  for (const { path, field, expected, actual } of differences) {
    const values = `expected=${JSON.stringify(expected)}, actual=${JSON.stringify(actual)}`;
    console.log(`${path} ${field}: ${values}`);
  }
  console.log(`Differences: ${differences.length}`);
  process.exitCode = differences.length === 0 ? 0 : 1;
}

export function registerCommands(program) {
  program
    .command('audit-ranking')
    .description(
      'Compare points and statistics with a recount of the validated matches. Writes nothing, and exits with 1 on a difference.',
    )
    .action(printDifferences);
}

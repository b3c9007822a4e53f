import { readdirSync } from 'node:fs';
import { program } from 'commander';

const COMMANDS_DIRECTORY = new URL('./admin/', import.meta.url);

program
  .name('npm run admin --')
  .description(
    'Operator commands. They use the project of GCLOUD_PROJECT and Application Default Credentials, ' +
      'or the emulators when FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST are set.',
  );

for (const fileName of readdirSync(COMMANDS_DIRECTORY).filter((name) => name.endsWith('.mjs'))) {
  const { registerCommands } = await import(new URL(fileName, COMMANDS_DIRECTORY));
  registerCommands(program);
}

await program.parseAsync().catch((error) => program.error(error.message));

import { execaNode } from 'execa';
import { EMULATOR_ENVIRONMENT } from '../../dev/emulatorSettings.mjs';

/** Runs `npm run admin` against the emulators, and resolves its standard output. */
export async function runAdminCommand(...commandArguments) {
  const options = { env: EMULATOR_ENVIRONMENT };
  return (await execaNode('scripts/admin.mjs', commandArguments, options)).stdout;
}

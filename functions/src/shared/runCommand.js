import { ValidationError } from 'yup';
import { AppError } from '../../domain/AppError.js';
import { isActivePlayer } from '../../domain/profile.js';
import { getDocument } from './documents.js';

const MAX_INPUT_LENGTH = 20_000;

function validateInput(schema, input) {
  const inputLength = JSON.stringify(input ?? null).length;
  if (inputLength > MAX_INPUT_LENGTH) {
    throw new AppError(
      'invalidInput',
      `Input too large: length=${inputLength}, limit=${MAX_INPUT_LENGTH}`,
    );
  }
  try {
    return schema.required().noUnknown().validateSync(input, { strict: true });
  } catch (error) {
    if (ValidationError.isError(error)) {
      throw new AppError('invalidInput', `Invalid input: path=${error.path}, rule=${error.type}`);
    }
    throw error;
  }
}

/**
 * Checks the caller and the input of a request, then runs `commands[command].handler`.
 * A command is `{ schema, handler(context, input), allowsInactiveCaller }`; it refuses by throwing
 * an `AppError`. Its context gains `caller`, the `users` document of `context.callerId`.
 */
export async function runCommand(context, commands, { command, input }) {
  if (!context.callerId) {
    throw new AppError('unauthenticated', 'The request has no signed-in user');
  }
  if (typeof command !== 'string' || !Object.hasOwn(commands, command)) {
    throw new AppError('invalidInput', `Unknown command: expected ${Object.keys(commands)}`);
  }
  const { schema, handler, allowsInactiveCaller = false } = commands[command];
  const caller = await getDocument(context.db, context.db.doc(`users/${context.callerId}`));
  if (!allowsInactiveCaller && !isActivePlayer(caller)) {
    throw new AppError('inactiveAccount', `Inactive account: callerId=${context.callerId}`);
  }
  return (await handler({ ...context, caller }, validateInput(schema, input))) ?? null;
}

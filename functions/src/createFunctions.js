import {
  onDocumentCreated,
  onDocumentDeleted,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { AppError } from '../domain/AppError.js';
import { FUNCTIONS_REGION } from '../domain/deployment.js';
import { PARIS_TIME_ZONE } from '../domain/regions.js';
import { features } from './features.js';
import { createContext } from './shared/createContext.js';
import { readSnapshot } from './shared/documents.js';
import { runCommand } from './shared/runCommand.js';

const COMMON_OPTIONS = { region: FUNCTIONS_REGION, memory: '512MiB' };
const LONG_TIMEOUT_SECONDS = 540;

const HTTPS_CODES = {
  unauthenticated: 'unauthenticated',
  invalidInput: 'invalid-argument',
  inactiveAccount: 'permission-denied',
  forbidden: 'permission-denied',
  notFound: 'not-found',
  dailyLimitReached: 'resource-exhausted',
};

const TRIGGER_BUILDERS = {
  created: onDocumentCreated,
  deleted: onDocumentDeleted,
  written: onDocumentWritten,
};

function createCallable(commands, services) {
  return onCall(COMMON_OPTIONS, async (request) => {
    const context = { ...createContext(services), callerId: request.auth?.uid };
    try {
      return await runCommand(context, commands, request.data ?? {});
    } catch (error) {
      if (error instanceof AppError) {
        const { reason, values, message } = error;
        throw new HttpsError(HTTPS_CODES[reason] ?? 'failed-precondition', message, {
          reason,
          values,
        });
      }
      throw error;
    }
  });
}

function createScheduledFunction({ schedule, handler }, services) {
  return onSchedule(
    {
      ...COMMON_OPTIONS,
      schedule,
      timeZone: PARIS_TIME_ZONE,
      timeoutSeconds: LONG_TIMEOUT_SECONDS,
      retryCount: 3,
    },
    () => handler(createContext(services)),
  );
}

function createTrigger({ event, document, handler }, services) {
  const options = {
    ...COMMON_OPTIONS,
    document,
    retry: true,
    timeoutSeconds: LONG_TIMEOUT_SECONDS,
  };
  return TRIGGER_BUILDERS[event](options, ({ data }) => {
    const snapshot =
      event === 'written' ? [data.after, data.before].find(({ exists }) => exists) : data;
    return handler(createContext(services), readSnapshot(snapshot));
  });
}

/**
 * Builds every Cloud Function. Each feature has one callable, named after it, so that its commands
 * share warm instances. A trigger's handler receives the last state of the document.
 */
export function createFunctions(services) {
  const functions = {};
  for (const [featureName, { commands, jobs = {}, triggers = {} }] of Object.entries(features)) {
    if (commands) {
      functions[featureName] = createCallable(commands, services);
    }
    for (const [name, job] of Object.entries(jobs)) {
      functions[name] = createScheduledFunction(job, services);
    }
    for (const [name, trigger] of Object.entries(triggers)) {
      functions[name] = createTrigger(trigger, services);
    }
  }
  return functions;
}

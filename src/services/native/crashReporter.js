import * as Sentry from '@sentry/react-native';

function scrubException({ type, mechanism, stacktrace }) {
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace,
  };
}

/**
 * Copies the fields that cannot identify a person. Error messages are omitted, because they quote
 * document ids and user text; the stack trace and the error's code locate the fault.
 */
function scrubEvent(event, { originalException }) {
  return {
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    exception: { values: event.exception?.values?.map(scrubException) },
    tags: { code: originalException?.reason ?? originalException?.code },
    contexts: {
      os: { name: event.contexts?.os?.name, version: event.contexts?.os?.version },
      device: { model: event.contexts?.device?.model },
    },
  };
}

export function createCrashReporter({ dsn }) {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
    // Sessions and native reports bypass `beforeSend` and carry an installation id.
    enableAutoSessionTracking: false,
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
  });
  return {
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}

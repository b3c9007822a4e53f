import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const stacktrace = { frames: [{ filename: 'app:///index.android.bundle', lineno: 1, colno: 42 }] };
const event = {
  release: 'app.rebond@1.0.0+1',
  message: 'PRIVATE',
  transaction: '/players/PRIVATE',
  user: { id: 'PRIVATE' },
  request: { url: 'rebond://players/PRIVATE' },
  breadcrumbs: [{ message: 'PRIVATE' }],
  extra: { caption: 'PRIVATE' },
  tags: { route: 'PRIVATE' },
  contexts: { device: { model: 'Pixel 8', name: 'PRIVATE' }, app: { device_app_hash: 'PRIVATE' } },
  exception: {
    values: [
      {
        type: 'FirebaseError',
        value: 'No document: users/PRIVATE',
        mechanism: { type: 'generic', handled: true, data: { url: 'PRIVATE' } },
        stacktrace,
      },
    ],
  },
};

function getSentryOptions() {
  createCrashReporter({ dsn: 'dsn' });
  return Sentry.init.mock.lastCall[0];
}

test('sends no user, URL, breadcrumb, message or device name', () => {
  expect(JSON.stringify(getSentryOptions().beforeSend(event, {}))).not.toContain('PRIVATE');
});

test('keeps what locates the fault', () => {
  const hint = { originalException: { code: 'not-found' } };
  expect(getSentryOptions().beforeSend(event, hint)).toMatchObject({
    release: 'app.rebond@1.0.0+1',
    exception: { values: [{ type: 'FirebaseError', stacktrace }] },
    tags: { code: 'not-found' },
  });
});

test('disables the reports that bypass beforeSend', () => {
  expect(getSentryOptions()).toMatchObject({
    enableAutoSessionTracking: false,
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
  });
});

test('reports an error to Sentry', () => {
  const error = new Error('failure');
  createCrashReporter({ dsn: 'dsn' }).reportError(error);
  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

import { AppError } from '@rebond/functions/domain/AppError';
import { onlineManager } from '@tanstack/react-query';

const REASONS_BY_FIREBASE_CODE = {
  'auth/network-request-failed': 'offline',
  'auth/user-disabled': 'inactiveAccount',
  unavailable: 'offline',
  'deadline-exceeded': 'serverUnavailable',
  'permission-denied': 'forbidden',
  // The SDK reports an unreachable callable as an internal error.
  'functions/internal': 'serverUnavailable',
  'functions/unavailable': 'serverUnavailable',
  'functions/deadline-exceeded': 'serverUnavailable',
};

/** Returns the key under `errors` that describes an `AppError` or a Firebase error. */
export function getErrorReason(error) {
  return error.reason ?? REASONS_BY_FIREBASE_CODE[error.code] ?? 'unknown';
}

/** True when the request may succeed if it is sent again unchanged. */
export function isTransientError(error) {
  return ['offline', 'serverUnavailable'].includes(getErrorReason(error));
}

export function assertOnline() {
  if (!onlineManager.isOnline()) {
    throw new AppError('offline', 'The device has no network connection');
  }
}

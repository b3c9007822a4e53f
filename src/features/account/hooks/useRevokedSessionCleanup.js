import { useEffect, useRef } from 'react';
import { CACHE_STORAGE_NAME } from '../../../api/cachePersistence';
import { createScopedStorage } from '../../../api/scopedStorage';
import { useServices } from '../../../services/ServicesProvider';

const CACHE_KEY_PATTERN = new RegExp(`^rebond/([^/]+)/${CACHE_STORAGE_NAME}$`);

/** A sign-out removes the account's cache, so one that remains belongs to a revoked session. */
async function eraseRevokedSessions({ storage, localNotifications, mediaFiles }) {
  const keys = await storage.getAllKeys();
  const userIds = keys.map((key) => key.match(CACHE_KEY_PATTERN)?.[1]).filter(Boolean);
  if (userIds.length > 0) {
    await Promise.all([localNotifications.cancelAll(), mediaFiles.removeAll()]);
    await Promise.all(userIds.map((userId) => createScopedStorage(storage, userId).clear()));
  }
}

/**
 * When the app starts signed out, erases what is left of an account that was deleted while it was
 * closed: from another phone, by an operator, or just before the app was stopped.
 */
export function useRevokedSessionCleanup({ isLoaded, userId }) {
  const services = useServices();
  const hasStartedRef = useRef(false);

  useEffect(() => {
    if (isLoaded && !hasStartedRef.current) {
      hasStartedRef.current = true;
      if (!userId) {
        eraseRevokedSessions(services).catch(services.crashReporter.reportError);
      }
    }
  }, [isLoaded, userId, services]);
}

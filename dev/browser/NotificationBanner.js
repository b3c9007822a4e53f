import { useEffect, useSyncExternalStore } from 'react';

const DISPLAY_DURATION_MS = 5000;

export function NotificationBanner({ localNotifications: { bannerStore, press } }) {
  const { message } = useSyncExternalStore(bannerStore.subscribe, bannerStore.getState);

  useEffect(() => {
    const timer = setTimeout(() => bannerStore.update({ message: null }), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [bannerStore, message]);

  return (
    message && (
      <button key={message.id} className="notification-banner" onClick={() => press(message.id)}>
        <small>Rebond · now</small>
        <strong>{message.title}</strong>
        <span>{message.body}</span>
      </button>
    )
  );
}

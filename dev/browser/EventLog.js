import { useSyncExternalStore } from 'react';

const MAX_EVENT_COUNT = 30;

export function EventLog({ controls }) {
  const events = useSyncExternalStore(controls.subscribeToEvents, controls.getEvents);
  const latestEntries = [...events.entries()].slice(-MAX_EVENT_COUNT).reverse();
  return (
    <section className="event-log">
      <h2>Requests to the phone</h2>
      {events.length === 0 && <p>Shares, links, notifications and haptics appear here.</p>}
      {latestEntries.map(([index, { type, ...details }]) => (
        <details key={index}>
          <summary>
            <strong>{type}</strong> {Object.values(details).join(' · ')}
          </summary>
          <pre>{JSON.stringify(details, null, 2)}</pre>
        </details>
      ))}
    </section>
  );
}

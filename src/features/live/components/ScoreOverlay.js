import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';
import { useLiveScore } from '../hooks/useLiveScore';
import { EventCard } from './EventCard';
import { ScoreRibbon } from './ScoreRibbon';

/** The ribbon under the last `eventCount` events, or under the event of the last point alone. */
export function ScoreOverlay({ teamNames, eventCount }) {
  const { t } = useTranslation();
  const score = useLiveScore();
  // The score renders first, without waiting for a card or a badge to mount.
  const situation = useDeferredValue(score.situation);
  const events = score.events.slice(0, useDeferredValue(score.events.length));
  const shownEvents = eventCount
    ? events.slice(-eventCount)
    : events.filter(({ pointCount }) => pointCount === score.pointCount && !situation);

  return (
    <>
      {shownEvents.map((event) => (
        <EventCard key={event.pointCount} event={event} teamNames={teamNames} />
      ))}
      {Boolean(situation) && <Badge tone="solid" label={t(`live.situations.${situation}`)} />}
      <ScoreRibbon score={score} teamNames={teamNames} />
    </>
  );
}

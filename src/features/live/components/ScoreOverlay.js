import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';
import { useLiveScore } from '../hooks/useLiveScore';
import { EventCard } from './EventCard';
import { ScoreRibbon } from './ScoreRibbon';

function EventCards({ teamNames, eventCount }) {
  // The ribbon does not wait for a new card to mount.
  const score = useDeferredValue(useLiveScore());
  const events = eventCount
    ? score.events.slice(-eventCount)
    : score.events.filter(({ pointCount }) => pointCount === score.pointCount && !score.situation);

  return events.map((event) => (
    <EventCard key={event.pointCount} event={event} teamNames={teamNames} />
  ));
}

/** The ribbon under the last `eventCount` events, or under the event of the last point alone. */
export function ScoreOverlay({ teamNames, eventCount }) {
  const { t } = useTranslation();
  const score = useLiveScore();

  return (
    <>
      <EventCards teamNames={teamNames} eventCount={eventCount} />
      {Boolean(score.situation) && (
        <Badge tone="solid" label={t(`live.situations.${score.situation}`)} />
      )}
      <ScoreRibbon score={score} teamNames={teamNames} />
    </>
  );
}

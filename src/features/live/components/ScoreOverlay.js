import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';
import { EventCard } from './EventCard';
import { ScoreRibbon } from './ScoreRibbon';

/** The ribbon under the last `eventCount` events, or under the event of the last point alone. */
export function ScoreOverlay({ score, teamNames, eventCount }) {
  const { t } = useTranslation();
  const events = eventCount
    ? score.events.slice(-eventCount)
    : score.events.filter(({ pointCount }) => pointCount === score.pointCount && !score.situation);

  return (
    <>
      {events.map((event) => (
        <EventCard key={event.pointCount} event={event} teamNames={teamNames} />
      ))}
      {Boolean(score.situation) && (
        <Badge tone="solid" label={t(`live.situations.${score.situation}`)} />
      )}
      <ScoreRibbon score={score} teamNames={teamNames} />
    </>
  );
}

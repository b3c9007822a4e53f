import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Column } from '../../../components';
import { useLiveScore } from '../hooks/useLiveScore';
import { EventCard } from './EventCard';
import { ScoreRibbon } from './ScoreRibbon';

const HIGHLIGHT_ROW_HEIGHT = 42;

/** Reserves the height of all its rows, so that the large score above it does not move. */
const Highlights = memo(function HighlightsContent({ score, teamNames, eventCount }) {
  const { t } = useTranslation();
  const { events, situation } = score;
  const shownEvents = eventCount
    ? events.slice(-eventCount)
    : events.filter(({ pointCount }) => pointCount === score.pointCount && !situation);

  return (
    <Column justify="flex-end" style={{ minHeight: (eventCount + 1) * HIGHLIGHT_ROW_HEIGHT }}>
      {shownEvents.map((event) => (
        <EventCard key={event.pointCount} event={event} teamNames={teamNames} />
      ))}
      {Boolean(situation) && <Badge tone="solid" label={t(`live.situations.${situation}`)} />}
    </Column>
  );
});

/** The ribbon under the last `eventCount` events, or under the event of the last point alone. */
export function ScoreOverlay({ teamNames, eventCount = 0 }) {
  const score = useLiveScore();
  // The ribbon renders first, without waiting for a card or a badge to mount.
  const deferredScore = useDeferredValue(score);

  return (
    <>
      <Highlights score={deferredScore} teamNames={teamNames} eventCount={eventCount} />
      <ScoreRibbon score={score} teamNames={teamNames} />
    </>
  );
}

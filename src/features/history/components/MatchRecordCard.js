import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { MatchCard } from '../../matches/components/MatchCard';

/** A validated match with the team of the record's player on top. */
export function MatchRecordCard({ record }) {
  const { t } = useTranslation();
  const { formatDelta } = useFormat();
  const { isWin } = record;
  const resultText = t(isWin ? 'history.won' : 'history.lost', {
    delta: formatDelta(record.delta),
  });
  const match = {
    id: record.matchId,
    scheduledAt: record.playedAt,
    venueText: record.venueText,
    teamA: [record.userId, record.partnerId],
    teamB: record.opponentIds,
    sets: record.sets,
    winner: isWin ? 'A' : 'B',
  };

  return (
    <MatchCard
      match={match}
      trailing={<Badge label={resultText} tone={isWin ? 'success' : 'error'} />}
      trailingLabel={resultText}
    />
  );
}

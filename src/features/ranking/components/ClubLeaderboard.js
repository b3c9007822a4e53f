import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';
import { useLeaderboard } from '../hooks/useLeaderboard';
import { Leaderboard } from './Leaderboard';

/** The ranked players whose home club is `clubId`, as a whole list under `header`. */
export function ClubLeaderboard({ clubId, header }) {
  const { t } = useTranslation();
  const leaderboard = useLeaderboard({ homeClubId: clubId });
  return (
    <Leaderboard
      leaderboard={leaderboard}
      header={header}
      hasTallHeader
      empty={
        <EmptyState
          icon="podium"
          title={t('ranking.empty.title')}
          message={t('ranking.empty.club')}
        />
      }
    />
  );
}

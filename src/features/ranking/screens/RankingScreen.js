import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Header, IconButton, Screen, SegmentedControl } from '../../../components';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { BoardPrompt } from '../components/BoardPrompt';
import { Leaderboard } from '../components/Leaderboard';
import { ProgressCard } from '../components/ProgressCard';
import { RankingShareSheet } from '../components/RankingShareSheet';
import { UnrankedCard } from '../components/UnrankedCard';
import { useFriendsLeaderboard, useLeaderboard } from '../hooks/useLeaderboard';

const SCOPES = ['friends', 'region', 'club'];
const NO_LEADERBOARD = { query: { data: [] }, entries: [], isFromTop: true, standing: null };

function getBoard(scope, { region, homeClubId }) {
  const boards = { friends: null, region: { region }, club: homeClubId && { homeClubId } };
  return boards[scope];
}

export function RankingScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const player = useCurrentPlayer();
  const [scope, setScope] = useState(SCOPES[0]);
  const [isSharing, setIsSharing] = useState(false);
  const friendsLeaderboard = useFriendsLeaderboard();
  const pagedLeaderboard = useLeaderboard(getBoard(scope, player));

  const leaderboard = {
    friends: friendsLeaderboard,
    region: pagedLeaderboard,
    club: player.homeClubId ? pagedLeaderboard : NO_LEADERBOARD,
  }[scope];
  const friends = friendsLeaderboard.entries.filter(({ id }) => id !== player.id);
  const promptName = {
    friends: friendsLeaderboard.query.data && friends.length === 0 && 'noFriends',
    club: !player.homeClubId && 'noClub',
  }[scope];

  const actions = (
    <>
      <IconButton
        icon="help-circle-outline"
        label={t('ranking.rules.title')}
        onPress={() => navigation.push('HowPointsWork')}
      />
      {player.isRanked && (
        <IconButton
          icon="share-variant"
          label={t('ranking.share')}
          onPress={() => setIsSharing(true)}
        />
      )}
    </>
  );

  return (
    <Screen hasTabBar header={<Header isLarge title={t('tabs.Ranking')} actions={actions} />}>
      <Leaderboard
        leaderboard={leaderboard}
        header={
          <>
            {player.isRanked ? (
              <ProgressCard standing={leaderboard.standing} scope={scope} friends={friends} />
            ) : (
              <UnrankedCard />
            )}
            <SegmentedControl
              options={SCOPES.map((value) => ({ value, label: t(`ranking.scopes.${value}`) }))}
              value={scope}
              onChange={setScope}
            />
          </>
        }
        empty={
          promptName ? null : (
            <EmptyState
              icon="podium"
              title={t('ranking.empty.title')}
              message={t(`ranking.empty.${scope}`)}
            />
          )
        }
        footer={promptName ? <BoardPrompt name={promptName} /> : null}
      />
      <RankingShareSheet
        isVisible={isSharing}
        standing={leaderboard.standing}
        scope={scope}
        onClose={() => setIsSharing(false)}
      />
    </Screen>
  );
}

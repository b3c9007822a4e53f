import { useNavigation } from '@react-navigation/native';
import { isActivePlayer } from '@rebond/functions/domain/profile';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, PagedList, Skeleton } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme';
import { ClubRow } from '../../clubs/components/ClubRow';
import { useClubQuery } from '../../clubs/hooks/useClubQuery';
import { FollowButton } from '../../players/components/FollowButton';
import { PlayerRow } from '../../players/components/PlayerRow';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { usePlayer } from '../../players/hooks/usePlayers';
import { useFollows } from '../hooks/useFollows';

function LoadingRow() {
  return (
    <View style={styles.loadingRow}>
      <Skeleton variant="rows" count={1} />
    </View>
  );
}

function FollowPlayerRow({ userId }) {
  const { t } = useTranslation();
  const { formatLevel, formatNumber } = useFormat();
  const navigation = useNavigation();
  const isCurrentPlayer = useCurrentPlayer().id === userId;
  const player = usePlayer(userId);
  if (player.isLoading) {
    return <LoadingRow />;
  }
  if (player.isDeleted || !isActivePlayer(player)) {
    return null;
  }
  return (
    <PlayerRow
      player={player}
      subtitle={t('profile.follows.summary', {
        level: formatLevel(player.level),
        points: formatNumber(player.points),
      })}
      trailing={!isCurrentPlayer && <FollowButton targetId={userId} />}
      onPress={() => navigation.push('Player', { userId })}
    />
  );
}

function FollowClubRow({ clubId }) {
  const navigation = useNavigation();
  const { data: club } = useClubQuery(clubId);
  if (club === undefined) {
    return <LoadingRow />;
  }
  return (
    club && (
      <ClubRow
        club={club}
        trailing={<FollowButton targetType="club" targetId={clubId} />}
        onPress={() => navigation.push('Club', { clubId })}
      />
    )
  );
}

function renderFollow({ item: { id, type } }) {
  return type === 'club' ? <FollowClubRow clubId={id} /> : <FollowPlayerRow userId={id} />;
}

export function FollowList({ player, listName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, items } = useFollows(player.id, listName);
  const owner = useCurrentPlayer().id === player.id ? 'own' : 'other';

  return (
    <PagedList
      query={query}
      items={items}
      renderItem={renderFollow}
      gap={0}
      empty={
        <EmptyState
          icon="account-multiple-outline"
          title={t(`profile.follows.${listName}.empty`)}
          message={t(`profile.follows.${listName}.${owner}`, { name: player.displayName })}
          actionLabel={t('profile.findPartners')}
          onAction={() => navigation.push('Partners')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ loadingRow: { paddingVertical: spacing.sm } });

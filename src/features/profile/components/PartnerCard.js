import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, ListRow, Row } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme';
import { FollowButton } from '../../players/components/FollowButton';
import { PlayerAvatar } from '../../players/components/PlayerAvatar';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { PlayerBadges } from './PlayerBadges';

/** Locations are rounded to a grid of about this size. */
const LOCATION_PRECISION_KM = 2;

export function PartnerCard({ player }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance, formatNumber } = useFormat();
  const { region } = useCurrentPlayer();
  const { id, displayName, distanceKm } = player;

  function describeLocation() {
    if (distanceKm === undefined) {
      return player.region === region ? null : player.region;
    }
    return distanceKm < LOCATION_PRECISION_KM
      ? t('profile.partners.within', { distance: formatDistance(LOCATION_PRECISION_KM) })
      : t('profile.partners.about', { distance: formatDistance(distanceKm) });
  }
  const record = player.isRanked
    ? t('profile.partners.points', { points: formatNumber(player.points) })
    : t('profile.partners.unranked');

  return (
    <Card isPadded={false} style={styles.card}>
      <ListRow
        leading={<PlayerAvatar player={player} size={52} ring="accent" />}
        title={displayName}
        subtitle={[describeLocation(), record].filter(Boolean).join(' · ')}
        trailing={<FollowButton targetId={id} />}
        onPress={() => navigation.push('Player', { userId: id })}
      />
      <Row gap={0}>
        <PlayerBadges player={player} style={styles.badges} />
        <Button
          label={t('profile.invite')}
          accessibilityLabel={t('profile.inviteToMatch', { name: displayName })}
          icon="tennis"
          variant="ghost"
          size="small"
          style={styles.inviteButton}
          onPress={() => navigation.push('MatchEditor', { inviteeId: id })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  badges: { flex: 1, paddingVertical: spacing.xs },
  inviteButton: { paddingHorizontal: spacing.xs },
});

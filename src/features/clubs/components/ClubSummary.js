import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Icon, Notice, Row, StatStrip, Text, useToast } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useServices } from '../../../services/ServicesProvider';
import { FollowButton } from '../../players/components/FollowButton';
import { useRelations } from '../../players/hooks/useRelations';
import { useClubDistance } from '../hooks/useClubDistance';
import { ClubCover } from './ClubCover';

function ClubFigures({ club }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const createItem = (name, count) => ({
    label: t(`clubs.figures.${name}`, { count }),
    value: formatNumber(count),
  });
  return (
    <StatStrip
      items={[
        createItem('courts', club.courts),
        createItem('followers', club.followerCount),
        { label: t('clubs.figures.distance'), value: useClubDistance(club) },
      ]}
    />
  );
}

function MainAction({ club, isManager, tab }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFollowing = useRelations().followedClubIds.includes(club.id);

  if (!isManager) {
    return (
      (!club.isArchived || isFollowing) && (
        <FollowButton targetType="club" targetId={club.id} style={styles.action} />
      )
    );
  }
  const isTournamentTab = tab.name === 'tournaments';
  return (
    <Button
      label={t(isTournamentTab ? 'clubs.profile.tournament' : 'clubs.profile.publish')}
      accessibilityLabel={isTournamentTab ? t('clubs.profile.addTournament') : undefined}
      icon="plus"
      size="small"
      style={styles.action}
      onPress={() =>
        isTournamentTab
          ? navigation.push('TournamentEditor', { clubId: club.id })
          : navigation.push('PostComposer', { clubId: club.id, kind: tab.postKind })
      }
    />
  );
}

export function ClubSummary({ club, isManager, tab }) {
  const { t } = useTranslation();
  const { externalLinks } = useServices();
  const { showError } = useToast();

  return (
    <>
      <ClubCover club={club} />
      {club.isArchived && <Notice icon="archive" message={t('clubs.profile.archived')} />}
      {isManager && !club.isVerified && <Notice message={t('clubs.profile.unverified')} />}
      <ClubFigures club={club} />
      <Row gap={6}>
        <Icon name="map-marker" size={20} color="accentText" />
        <Text variant="bodySmall">{club.address}</Text>
      </Row>
      <Row>
        <MainAction club={club} isManager={isManager} tab={tab} />
        <Button
          label={t('clubs.profile.directions')}
          icon="directions"
          variant="secondary"
          size="small"
          style={styles.action}
          onPress={() =>
            externalLinks.openDirections({ lat: club.lat, lng: club.lng }).catch(showError)
          }
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });

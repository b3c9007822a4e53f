import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, Column, Row, Text } from '../../../components';
import { spacing } from '../../../theme';
import { useClubDistance } from '../hooks/useClubDistance';
import { ClubLogo } from './ClubLogo';
import { ClubStatusBadge, getClubStatus } from './ClubStatusBadge';

export function ClubCard({ club }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const distance = useClubDistance(club);
  const courts = t('clubs.courtCount', { count: club.courts });
  const status = t(`clubs.status.${getClubStatus(club)}`);

  return (
    <Card
      label={[club.name, club.address, distance, courts, status].join(', ')}
      style={styles.card}
      onPress={() => navigation.push('Club', { clubId: club.id })}
    >
      <ClubLogo club={club} size={56} />
      <Column gap={2} style={styles.details}>
        <Row justify="space-between" align="flex-start">
          <Text variant="bodyStrong">{club.name}</Text>
          <Text variant="label" color="accentText" style={styles.distance}>
            {distance}
          </Text>
        </Row>
        <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
          {club.address}
        </Text>
        <Row gap={6} wrap style={styles.badges}>
          <Badge label={courts} icon="tennis" />
          <ClubStatusBadge club={club} />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1 },
  distance: { flexShrink: 0, paddingTop: 2 },
  badges: { marginTop: spacing.xs },
});

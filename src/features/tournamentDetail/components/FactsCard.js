import { useNavigation } from '@react-navigation/native';
import { calculateDistanceKm, getDistanceOrigin } from '@rebond/functions/domain/geo';
import { getRegion } from '@rebond/functions/domain/regions';
import { DEFAULT_START_TIME } from '@rebond/functions/domain/tournaments/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, IconCircle, Text, Touchable } from '../../../components';
import { joinLabels } from '../../../components/controls/joinLabels';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme';
import { useClubQuery } from '../../clubs/hooks/useClubQuery';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { usePlayerName } from '../../players/hooks/usePlayerName';
import { usePlayer } from '../../players/hooks/usePlayers';
import { useRelations } from '../../players/hooks/useRelations';

function Fact({ icon, label, value, note, onPress }) {
  const content = (
    <>
      <IconCircle icon={icon} />
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="bodyStrong">{value}</Text>
        {Boolean(note) && (
          <Text variant="bodySmall" color="textSecondary">
            {note}
          </Text>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touchable label={joinLabels(label, value, note)} onPress={onPress} style={styles.fact}>
      {content}
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  ) : (
    <View style={styles.fact}>{content}</View>
  );
}

function DatesFact({ tournament: { startDate, endDate, startTime, region } }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const player = useCurrentPlayer();
  const dateText =
    startDate === endDate
      ? formatDate(startDate, 'longDate')
      : `${formatDate(startDate, 'weekdayDate')} – ${formatDate(endDate, 'weekdayDate')}`;
  const dates = dateText[0].toUpperCase() + dateText.slice(1);
  const isOtherTimeZone = getRegion(region).timeZone !== getRegion(player.region).timeZone;

  return (
    <Fact
      icon="calendar"
      label={t('tournamentDetail.dates')}
      value={startTime ? t('tournamentDetail.datesFrom', { dates, time: startTime }) : dates}
      note={
        startTime
          ? isOtherTimeZone && t('tournamentDetail.localTime', { region })
          : t('tournamentDetail.unconfirmedTime', { time: DEFAULT_START_TIME })
      }
    />
  );
}

function VenueFact({ tournament }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const distanceKm = calculateDistanceKm(getDistanceOrigin(useCurrentPlayer()), tournament);
  return (
    <Fact
      icon="map-marker"
      label={t('tournamentDetail.venue', { distance: formatDistance(distanceKm) })}
      value={tournament.venueText}
      note={`${tournament.city} · ${tournament.region}`}
    />
  );
}

/** A listing that no club or player published is organized by its venue. */
function OrganizerFact({ tournament: { clubId, organizerId, venueText, isClubUnverified } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getPlayerName = usePlayerName();
  const { hiddenUserIds } = useRelations();
  const { data: club } = useClubQuery(clubId);
  const organizer = usePlayer(clubId || hiddenUserIds.includes(organizerId) ? null : organizerId);
  const factProps = { icon: 'account-tie', label: t('tournamentDetail.organizer') };

  if (organizer) {
    const openProfile = () => navigation.push('Player', { userId: organizerId });
    return (
      <Fact
        {...factProps}
        value={getPlayerName(organizer)}
        onPress={!organizer.isDeleted && openProfile}
      />
    );
  }
  return (
    <Fact
      {...factProps}
      value={club?.name ?? venueText}
      note={isClubUnverified && t('tournaments.labels.unverifiedClub')}
      onPress={clubId && (() => navigation.push('Club', { clubId }))}
    />
  );
}

export function FactsCard({ tournament }) {
  // A catalog entry does not say which player published it.
  const isOrganizerKnown = tournament.clubId !== null || tournament.organizerId !== undefined;
  return (
    <Card style={styles.card}>
      <DatesFact tournament={tournament} />
      <VenueFact tournament={tournament} />
      {isOrganizerKnown && <OrganizerFact tournament={tournament} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.md },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});

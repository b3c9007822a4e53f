import { useNavigation } from '@react-navigation/native';
import { calculateDistanceKm, getDistanceOrigin } from '@rebond/functions/domain/geo';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Badge, Card, Column, Icon, Row, Text, Touchable } from '../../../components';
import { joinLabels } from '../../../components/controls/joinLabels';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { useFormatDateRange } from '../hooks/useFormatDateRange';
import { CategoryTile } from './CategoryTile';

const NARROW_WINDOW_WIDTH = 360;

/**
 * Opens the tournament. `tournament` is a document or a catalog entry, and `trailing` may be a
 * control. The distance is from `origin`, by default the player's position or region.
 */
export function TournamentCard({ tournament, trailing, origin }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const player = useCurrentPlayer();
  const { formatDistance } = useFormat();
  const formatDateRange = useFormatDateRange();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < NARROW_WINDOW_WIDTH;

  const { name, venueText, city, startDate, endDate, startTime } = tournament;
  const venue = venueText.includes(city) ? venueText : `${venueText}, ${city}`;
  const distance = formatDistance(
    calculateDistanceKm(origin ?? getDistanceOrigin(player), tournament),
  );
  const details = [
    formatDateRange(startDate, endDate),
    !isCompact && startDate === endDate && startTime,
    t(`tournaments.genders.${tournament.gender}`),
  ].filter(Boolean);
  const cancelledLabel = tournament.status === 'cancelled' && t('tournaments.labels.cancelled');
  const unverifiedLabel = tournament.isClubUnverified && t('tournaments.labels.unverifiedClub');
  const sampleLabel = tournament.isSample && t('tournaments.labels.sample');

  return (
    <Card isPadded={false} style={styles.card} testID="tournament-card">
      <Touchable
        label={joinLabels(
          name,
          t(`tournaments.types.${tournament.type}`),
          tournament.category,
          venue,
          distance,
          ...details,
          cancelledLabel,
          unverifiedLabel,
          sampleLabel,
        )}
        onPress={() => navigation.push('TournamentDetail', { tournamentId: tournament.id })}
        style={[styles.content, isCompact && styles.compactContent]}
      >
        <CategoryTile tournament={tournament} isCompact={isCompact} />
        <Column gap={2} style={styles.texts}>
          <Text variant={isCompact ? 'label' : 'bodyStrong'} numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {venue}
          </Text>
          <Row gap={2} align="flex-start">
            <Icon name="map-marker" size={15} color="accentText" style={styles.marker} />
            <Text variant="caption" color="textSecondary">
              <Text variant="captionStrong">{distance}</Text>
              {` · ${details.join(' · ')}`}
            </Text>
          </Row>
          {Boolean(cancelledLabel || unverifiedLabel) && (
            <Row wrap gap={spacing.xs} style={styles.badges}>
              {Boolean(cancelledLabel) && <Badge label={cancelledLabel} tone="error" />}
              {Boolean(unverifiedLabel) && <Badge label={unverifiedLabel} />}
            </Row>
          )}
        </Column>
      </Touchable>
      <Column gap={0} align="center" style={isCompact ? styles.compactTrailing : styles.trailing}>
        {trailing}
        {Boolean(sampleLabel) && (
          <Text aria-hidden variant="caption" color="textSecondary" allowFontScaling={false}>
            {sampleLabel}
          </Text>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.sm,
  },
  compactContent: { gap: spacing.sm, paddingLeft: spacing.sm, paddingRight: spacing.xs },
  compactTrailing: { paddingRight: spacing.sm },
  texts: { flex: 1 },
  marker: { marginLeft: -2 },
  badges: { paddingTop: spacing.xs },
  trailing: { paddingRight: spacing.md },
});

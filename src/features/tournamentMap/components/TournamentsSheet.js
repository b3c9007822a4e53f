import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { calculateDistanceKm } from '@rebond/functions/domain/geo';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Row } from '../../../components';
import { TitleBlock } from '../../../components/layout/TitleBlock';
import { useFormat } from '../../../i18n/useFormat';
import { createStyles, GUTTER, radii, spacing } from '../../../theme';
import { useHardwareBack } from '../../../utils/useHardwareBack';
import { ScheduleButton } from '../../schedule/components/ScheduleButton';
import { TournamentCard } from '../../tournaments/components/TournamentCard';

// At its first snap point the sheet leaves the map, and the selected pin, in view.
const SNAP_POINTS = ['44%', '100%'];

function useHeading(tournaments, origin) {
  const { t } = useTranslation();
  const { formatDistance, formatNumber } = useFormat();
  const count = tournaments.length;
  const total = t('tournamentMap.count', { count, countText: formatNumber(count) });
  const [first] = tournaments;
  const isOneVenue = tournaments.every(
    ({ venueText, city }) => venueText === first.venueText && city === first.city,
  );
  if (!isOneVenue) {
    return { title: t('tournamentMap.area'), subtitle: total };
  }
  const distance = formatDistance(calculateDistanceKm(origin, first));
  return { title: first.venueText, subtitle: `${first.city} · ${distance} · ${total}` };
}

function SheetBackground({ style }) {
  return <View style={[style, useStyles().background]} />;
}

/** Lists one or more tournaments over a map that stays usable, unlike under a modal `Sheet`. */
export function TournamentsSheet({ tournaments, origin, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const heading = useHeading(tournaments, origin);
  useHardwareBack(onClose);

  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      snapPoints={SNAP_POINTS}
      topInset={insets.top + spacing.sm}
      enableDynamicSizing={false}
      enablePanDownToClose
      backgroundComponent={SheetBackground}
      handleComponent={null}
      onClose={onClose}
    >
      <View style={styles.header}>
        <View style={styles.handle} />
        <Row>
          <TitleBlock {...heading} variant="heading" role="heading" numberOfLines={2} />
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
      </View>
      <BottomSheetFlatList
        key={tournaments[0].id}
        data={tournaments}
        keyExtractor={(tournament) => tournament.id}
        renderItem={({ item }) => (
          <TournamentCard
            tournament={item}
            origin={origin}
            trailing={<ScheduleButton tournament={item} />}
          />
        )}
        windowSize={5}
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + spacing.lg }]}
      />
    </BottomSheet>
  );
}

const useStyles = createStyles((colors) => ({
  background: {
    marginHorizontal: -1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  header: { gap: spacing.xs, paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  list: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingTop: spacing.xs },
}));

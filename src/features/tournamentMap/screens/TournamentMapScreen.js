import { useNavigation } from '@react-navigation/native';
import { getRegion } from '@rebond/functions/domain/regions';
import { sortBySoonest } from '@rebond/functions/domain/tournaments/ordering';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, GUTTER, spacing, useTheme } from '../../../theme';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { getExpansionViewport, getPins } from '../clusters';
import { createMarkers } from '../components/createMarkers';
import { MapButton, ZoomButtons } from '../components/MapButtons';
import { MapFilterChips } from '../components/MapFilterChips';
import { MapHeader } from '../components/MapHeader';
import { MapStatus } from '../components/MapStatus';
import { TournamentsSheet } from '../components/TournamentsSheet';
import { useMapFilters } from '../hooks/useMapFilters';
import { useMapPosition } from '../hooks/useMapPosition';
import { useMapTournaments } from '../hooks/useMapTournaments';
import { useMapViewport } from '../hooks/useMapViewport';
import { NO_FILTERS } from '../mapFilters';
import { createHomeViewport, isInViewport, raisePosition } from '../viewports';

export function TournamentMapScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { region } = useCurrentPlayer();
  const { position, locate } = useMapPosition();
  const [filters, setFilters] = useMapFilters();
  const { query, federations, tournaments, clusterIndex } = useMapTournaments(filters, position);
  const radiusKm = position && filters.radiusKm;

  const homeViewport = useMemo(
    () => createHomeViewport({ position, radiusKm, region }),
    [position, radiusKm, region],
  );
  const { MapView, mapProps, viewport, moveTo, scaleBy } = useMapViewport(homeViewport);

  // `{ tournaments, pinId }`, without `pinId` for the whole visible area.
  const [selection, setSelection] = useState(null);
  const clearSelection = () => setSelection(null);

  const pins = useMemo(
    () => getPins(clusterIndex, viewport, width),
    [clusterIndex, viewport, width],
  );
  const visibleTournaments = useMemo(
    () => tournaments.filter((tournament) => isInViewport(tournament, viewport)),
    [tournaments, viewport],
  );

  function openPin(pin) {
    if (!pin.tournaments) {
      clearSelection();
      moveTo(getExpansionViewport(pin, viewport, width));
    } else if (pin.count === 1) {
      navigation.push('TournamentDetail', { tournamentId: pin.tournaments[0].id });
    } else {
      setSelection({ tournaments: sortBySoonest(pin.tournaments), pinId: pin.id });
      moveTo(raisePosition(pin, viewport));
    }
  }

  function changeFilters(newFilters) {
    clearSelection();
    setFilters(newFilters);
  }

  function widenSearch() {
    if (radiusKm) {
      changeFilters({ ...filters, radiusKm: null });
    } else {
      scaleBy(3);
    }
  }

  async function centerOnPlayer() {
    const newPosition = await locate();
    if (newPosition) {
      moveTo(createHomeViewport({ position: newPosition, radiusKm: filters.radiusKm }));
    }
  }

  return (
    <View style={styles.screen}>
      <MapView
        {...mapProps}
        style={StyleSheet.absoluteFill}
        circle={
          radiusKm && {
            ...position,
            radiusKm,
            strokeColor: colors.accentText,
            fillColor: `${colors.accent}1A`,
          }
        }
        markers={createMarkers(t, {
          pins,
          position,
          selectedPinId: selection?.pinId,
          onPressPin: openPin,
        })}
        onPress={clearSelection}
      />
      <MapHeader
        title={position ? t('tournamentMap.nearby') : region}
        actions={
          <MapButton
            icon={position ? 'crosshairs-gps' : 'crosshairs'}
            label={t('tournamentMap.locate')}
            onPress={centerOnPlayer}
          />
        }
      >
        <MapFilterChips
          filters={filters}
          hasRadius={Boolean(position)}
          federations={federations}
          onChange={changeFilters}
        />
      </MapHeader>
      {selection ? (
        <TournamentsSheet
          tournaments={selection.tournaments}
          origin={position ?? getRegion(region).center}
          onClose={clearSelection}
        />
      ) : (
        <View style={[styles.footer, { bottom: insets.bottom + spacing.xxxl }]}>
          <View style={styles.status}>
            <MapStatus
              query={query}
              count={visibleTournaments.length}
              hasFilters={Boolean(filters.type || filters.surface || filters.federation)}
              onOpenList={() => setSelection({ tournaments: visibleTournaments })}
              onClearFilters={() => changeFilters({ ...NO_FILTERS, radiusKm: filters.radiusKm })}
              onWiden={widenSearch}
            />
          </View>
          <ZoomButtons onScale={scaleBy} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  footer: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  status: { flex: 1 },
}));

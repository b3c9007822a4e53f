import { hasLocation } from '@rebond/functions/domain/geo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { Button, Column, Header, PickerField, Screen } from '../../../components';
import { GUTTER, spacing } from '../../../theme';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { useMapViewport } from '../hooks/useMapViewport';
import { createRegionViewport, createViewport } from '../viewports';
import { ZoomButtons } from './MapButtons';
import { createPositionMarker, MapPreview } from './MapPreview';

const PIN_RADIUS_KM = 2;
const NEIGHBORHOOD_RADIUS_KM = 12;
const COORDINATE_DECIMAL_COUNT = 5;

const roundDegrees = (degrees) => Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));

function getInitialViewport(position, region, player) {
  if (position) {
    return createViewport(position, PIN_RADIUS_KM);
  }
  return region === player.region && hasLocation(player)
    ? createViewport(player, NEIGHBORHOOD_RADIUS_KM)
    : createRegionViewport(region);
}

function PositionPicker({ title, initialPosition, region, onConfirm, onClose }) {
  const { t } = useTranslation();
  const player = useCurrentPlayer();
  const [position, setPosition] = useState(initialPosition);
  const [initialViewport] = useState(() =>
    getInitialViewport(initialPosition, region ?? player.region, player),
  );
  const { MapView, mapProps, viewport, scaleBy } = useMapViewport(initialViewport);
  const placePin = ({ lat, lng }) =>
    setPosition({ lat: roundDegrees(lat), lng: roundDegrees(lng) });

  return (
    <Screen
      header={
        <Header
          title={title}
          subtitle={t('tournamentMap.position.hint')}
          backIcon="close"
          onBack={onClose}
        />
      }
      footer={
        position ? (
          <Button label={t('tournamentMap.position.confirm')} onPress={() => onConfirm(position)} />
        ) : (
          <Button
            label={t('tournamentMap.position.placeAtCenter')}
            variant="secondary"
            icon="map-marker"
            onPress={() => placePin(viewport)}
          />
        )
      }
    >
      <MapView
        {...mapProps}
        style={StyleSheet.absoluteFill}
        markers={position ? [createPositionMarker(position)] : []}
        onPress={placePin}
      />
      <ZoomButtons onScale={scaleBy} style={styles.zoomButtons} />
    </Screen>
  );
}

/** Picks `value`, a `{ lat, lng }` or null, on a full-screen map that opens on `region`. */
export function PositionField({ label, value, onChange, region, error }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = () => setIsPickerOpen(false);

  function confirmPosition(position) {
    onChange(position);
    closePicker();
  }

  return (
    <Column>
      <PickerField
        label={label}
        icon="map-marker-outline"
        placeholder={t('tournamentMap.position.placeholder')}
        valueText={value && t('tournamentMap.position.isPlaced')}
        error={error}
        onPress={() => setIsPickerOpen(true)}
      />
      {Boolean(value) && <MapPreview position={value} />}
      {isPickerOpen && (
        <Modal
          statusBarTranslucent
          navigationBarTranslucent
          animationType="fade"
          aria-label={label}
          onRequestClose={closePicker}
        >
          <PositionPicker
            title={label}
            initialPosition={value}
            region={region}
            onConfirm={confirmPosition}
            onClose={closePicker}
          />
        </Modal>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  zoomButtons: { position: 'absolute', right: GUTTER, bottom: spacing.xxxl },
});

import { AppError } from '@rebond/functions/domain/AppError';
import { getRegion } from '@rebond/functions/domain/regions';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { Button, View } from 'react-native';
import { buildTournament } from '../../../../functions/testing/buildTournament';
import { createTestServices } from '../../../testing/createTestServices';
import { buildPlayer, renderWithProviders } from '../../../testing/renderWithProviders';
import { tournamentKeys } from '../../tournaments/hooks/tournamentKeys';
import { TournamentMapScreen } from './TournamentMapScreen';

const LYON = { lat: 45.76, lng: 4.84 };

function MapViewMock({ ref, markers, onViewportChange, ...props }) {
  useImperativeHandle(ref, () => ({ animateToViewport: onViewportChange }), [onViewportChange]);
  return (
    <View testID="map" {...props}>
      {markers.map(({ id, label, onPress }) => (
        <Button key={id} title={label} onPress={onPress} />
      ))}
    </View>
  );
}

async function renderMap({ tournamentCount = 2, failureReason } = {}) {
  const tournaments = Array.from({ length: tournamentCount }, (_item, index) =>
    buildTournament({ id: `tournament-${index}`, startDate: '2099-03-06' }),
  );
  const location = {
    requestPermission: async () => failureReason !== 'locationDenied',
    getPosition: () =>
      failureReason ? Promise.reject(new AppError(failureReason)) : Promise.resolve(LYON),
  };
  const { queryClient } = await renderWithProviders(<TournamentMapScreen />, {
    player: buildPlayer(LYON),
    cachedData: [[tournamentKeys.catalog, tournaments]],
    services: { location, views: { ...createTestServices().views, MapView: MapViewMock } },
  });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test('the map draws 25 km around the player', async () => {
  await renderMap();
  expect(screen.getByTestId('map').props.circle).toMatchObject({ ...LYON, radiusKm: 25 });
});

test('a refused permission centers on the region, even with a position in the profile', async () => {
  await renderMap({ failureReason: 'locationDenied' });
  await screen.findByText('Auvergne-Rhône-Alpes');
  const { center } = getRegion('Auvergne-Rhône-Alpes');
  expect(screen.getByTestId('map').props.initialViewport).toMatchObject(center);
  expect(screen.queryByRole('button', { name: /^Radius/ })).toBeNull();
});

test('without a fix the position of the profile is used', async () => {
  await renderMap({ failureReason: 'locationUnavailable' });
  expect(screen.getByTestId('map').props.circle).toMatchObject(LYON);
});

test('locating after a refusal offers the settings', async () => {
  await renderMap({ failureReason: 'locationDenied' });
  await pressButton('Center on my position');
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('a pin of 85 opens the list of its venue', async () => {
  await renderMap({ tournamentCount: 85 });
  await pressButton('Padel des Canuts, 85 tournaments');
  expect(screen.getByText(/^Lyon · 2\skm · 85 tournaments$/)).toBeOnTheScreen();
});

test('filters that leave nothing can be cleared', async () => {
  await renderMap();
  await pressButton('Surface');
  await userEvent.press(await screen.findByRole('radio', { name: 'Clay' }));
  await pressButton('Clear filters');
  expect(await screen.findByText('See 2 tournaments')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { buildPlayer, renderWithProviders } from '../../../testing/renderWithProviders';
import { playerKeys } from '../../players/hooks/playerKeys';
import { safetyKeys } from '../hooks/safetyKeys';
import { BlockedPlayersScreen } from './BlockedPlayersScreen';

function renderBlocks(items) {
  return renderWithProviders(<BlockedPlayersScreen />, {
    cachedData: [
      [safetyKeys.blocks, { pages: [{ items, nextCursor: null }], pageParams: [null] }],
      [playerKeys.detail('leo'), buildPlayer({ id: 'leo', displayName: 'Léo' })],
    ],
  });
}

test('offers to unblock each blocked player', async () => {
  await renderBlocks([{ id: 'camille_leo', blockedId: 'leo', createdAt: 0 }]);
  expect(screen.getByRole('button', { name: 'Unblock Léo' })).toBeOnTheScreen();
});

test('says when nobody is blocked', async () => {
  await renderBlocks([]);
  expect(screen.getByText('No blocked players')).toBeOnTheScreen();
});

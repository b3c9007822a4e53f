import { AppError } from '@rebond/functions/domain/AppError';
import { EMPTY_RELATIONS } from '@rebond/functions/domain/profile';
import { screen, userEvent } from '@testing-library/react-native';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { setFollow } from '../api/players';
import { playerKeys } from '../hooks/playerKeys';
import { FollowButton } from './FollowButton';

jest.mock('../api/players');

async function pressFollow() {
  await renderWithProviders(<FollowButton targetId="leo" />, {
    cachedData: [[playerKeys.relations, EMPTY_RELATIONS]],
  });
  await userEvent.press(screen.getByRole('button', { name: 'Follow' }));
}

test('shows the follow before the server answers', async () => {
  setFollow.mockReturnValue(new Promise(() => {}));
  await pressFollow();
  expect(await screen.findByRole('button', { name: 'Following' })).toBeOnTheScreen();
});

test('rolls back a refused follow', async () => {
  setFollow.mockRejectedValue(new AppError('playerUnavailable', 'Follow refused'));
  await pressFollow();
  await screen.findByText('This player is not available.');
  expect(screen.getByRole('button', { name: 'Follow' })).toBeOnTheScreen();
});

import { screen, userEvent } from '@testing-library/react-native';
import { buildPlayer, renderWithProviders } from '../../../testing/renderWithProviders';
import { playerKeys } from '../../players/hooks/playerKeys';
import { sendReport, setBlock } from '../api/safety';
import { SafetyMenu } from './SafetyMenu';

jest.mock('../api/safety');

const TARGET = { targetType: 'post', targetId: 'post' };

const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

async function renderMenu(blockableUserId = 'leo') {
  const onClose = jest.fn();
  await renderWithProviders(
    <SafetyMenu isVisible onClose={onClose} blockableUserId={blockableUserId} {...TARGET} />,
    { cachedData: [[playerKeys.detail('leo'), buildPlayer({ id: 'leo', displayName: 'Léo' })]] },
  );
  return onClose;
}

async function reportAs(reasonName) {
  await press('Report this post');
  await press(reasonName, 'radio');
  await press('Send report');
}

beforeEach(() => jest.clearAllMocks());

test('sends a report with its reason', async () => {
  await renderMenu();
  await reportAs('Spam or scam');
  await screen.findByText('Report sent. Thank you.');
  expect(sendReport).toHaveBeenCalledWith(expect.anything(), {
    ...TARGET,
    reason: 'spam',
    comment: '',
  });
});

test('asks for details when the reason is "Something else"', async () => {
  await renderMenu();
  await reportAs('Something else');
  expect(await screen.findByText('Tell us what is wrong.')).toBeOnTheScreen();
});

test('stays open and names the limit when the report is refused', async () => {
  sendReport.mockRejectedValueOnce({
    reason: 'dailyLimitReached',
    values: { context: 'reports', limit: 30 },
  });
  const onClose = await renderMenu();
  await reportAs('Spam or scam');
  await screen.findByText('You can send 30 reports a day. Try again tomorrow.');
  expect(onClose).not.toHaveBeenCalled();
});

test('blocks the player after explaining what that does', async () => {
  await renderMenu();
  await press('Block this player');
  await screen.findByText('Block Léo?');
  await press('Block');
  await screen.findByText('Player blocked');
  expect(setBlock).toHaveBeenCalledWith(expect.anything(), { userId: 'leo', isBlocked: true });
});

test('stays open when the connection is lost during a block', async () => {
  setBlock.mockRejectedValueOnce({ reason: 'offline' });
  const onClose = await renderMenu();
  await press('Block this player');
  await press('Block');
  await screen.findByText('No connection');
  expect(onClose).not.toHaveBeenCalled();
});

test('does not offer to block oneself', async () => {
  await renderMenu('camille');
  expect(screen.queryByText('Block this player')).toBeNull();
});

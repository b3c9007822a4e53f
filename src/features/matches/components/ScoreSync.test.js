import { AppError } from '@rebond/functions/domain/AppError';
import { MINUTE_MS } from '@rebond/functions/domain/time';
import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { sendScoreEntry } from '../api/matches';
import { buildQueueEntry, renderMatch } from '../testing/renderMatch';
import { ScoreSync } from './ScoreSync';

jest.mock('../api/matches');

const queue = [
  buildQueueEntry({ operationId: 'first' }),
  buildQueueEntry({ operationId: 'second', baseVersion: 1 }),
];
const getSentIds = () => sendScoreEntry.mock.calls.map(([, entry]) => entry.operationId);

/** Effects run between two `act` calls, so each step lets the queue move on by one entry. */
async function advanceTime() {
  for (let stepIndex = 0; stepIndex < 4; stepIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));
  }
}

async function renderSync(isOnline) {
  const result = await renderMatch(<ScoreSync />, null, { queue, isOnline });
  await advanceTime();
  return result;
}

beforeEach(() => {
  sendScoreEntry.mockReset();
});

test('sends nothing offline', async () => {
  await renderSync(false);
  expect(getSentIds()).toEqual([]);
});

test('sends the stored entries in order, once each, on reconnection', async () => {
  await renderSync(false);
  act(() => onlineManager.setOnline(true));
  await advanceTime();
  expect(getSentIds()).toEqual(['first', 'second']);
});

test('retries an entry while the server is unreachable', async () => {
  sendScoreEntry.mockRejectedValueOnce(new AppError('serverUnavailable', 'Unreachable'));
  await renderSync(true);
  expect(getSentIds()).toEqual(['first', 'first', 'second']);
});

test('keeps a refused score and does not send the entry built on it', async () => {
  sendScoreEntry.mockRejectedValueOnce(new AppError('scoreConflict', 'Score changed'));
  const { readQueue } = await renderSync(true);
  expect(getSentIds()).toEqual(['first']);
  expect(await readQueue()).toMatchObject([{ failureReason: 'scoreConflict' }]);
});

test('stops retrying when the account signs out', async () => {
  sendScoreEntry.mockRejectedValue(new AppError('serverUnavailable', 'Unreachable'));
  await renderSync(true);
  screen.unmount();
  sendScoreEntry.mockClear();
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
  expect(getSentIds()).toEqual([]);
});

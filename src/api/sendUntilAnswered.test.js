import { AppError } from '@rebond/functions/domain/AppError';
import { RESEND_INTERVAL_MS, sendUntilAnswered } from './sendUntilAnswered';

const TRANSIENT_ERROR = new AppError('serverUnavailable', 'The request was lost');
const PERMANENT_ERROR = new AppError('forbidden', 'The rules refused the write');

const advanceIntervals = (count) => jest.advanceTimersByTimeAsync(count * RESEND_INTERVAL_MS);

test('a request that succeeds is sent once', async () => {
  const sendRequest = jest.fn().mockResolvedValue();
  sendUntilAnswered(sendRequest, jest.fn());
  await advanceIntervals(3);
  expect(sendRequest).toHaveBeenCalledTimes(1);
});

test('a request is sent again after a transient error', async () => {
  const onAnswer = jest.fn();
  sendUntilAnswered(jest.fn().mockRejectedValueOnce(TRANSIENT_ERROR), onAnswer);
  await advanceIntervals(1);
  expect(onAnswer.mock.calls).toEqual([[null]]);
});

test('a request that never settles is sent again', async () => {
  const onAnswer = jest.fn();
  sendUntilAnswered(jest.fn().mockReturnValueOnce(new Promise(() => {})), onAnswer);
  await advanceIntervals(1);
  expect(onAnswer.mock.calls).toEqual([[null]]);
});

test('a permanent error is the answer', async () => {
  const onAnswer = jest.fn();
  sendUntilAnswered(jest.fn().mockRejectedValue(PERMANENT_ERROR), onAnswer);
  await advanceIntervals(3);
  expect(onAnswer.mock.calls).toEqual([[PERMANENT_ERROR]]);
});

test('a stopped request is not sent again', async () => {
  const sendRequest = jest.fn().mockRejectedValue(TRANSIENT_ERROR);
  const stopSending = sendUntilAnswered(sendRequest, jest.fn());
  stopSending();
  await advanceIntervals(3);
  expect(sendRequest).toHaveBeenCalledTimes(1);
});

test('the answer to a stopped request is ignored', async () => {
  const onAnswer = jest.fn();
  const stopSending = sendUntilAnswered(jest.fn().mockRejectedValue(PERMANENT_ERROR), onAnswer);
  stopSending();
  await advanceIntervals(1);
  expect(onAnswer).not.toHaveBeenCalled();
});

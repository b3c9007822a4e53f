import { renderHook } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { useLinkSource } from './useLinkSource';

const MATCH_URL = 'rebond://matches/a';

function launchApp(initialUrl) {
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  Linking.addEventListener.mockReturnValue({ remove: () => {} });
  return renderHook(useLinkSource).result.current;
}

function receiveUrl(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  listener({ url });
}

test('the launch link opens only in the first navigator', async () => {
  const source = launchApp(MATCH_URL);
  await expect(source.getInitialURL()).resolves.toBe(MATCH_URL);
  await expect(source.getInitialURL()).resolves.toBeNull();
});

test('a link received before sign-in waits for the navigator', async () => {
  const source = launchApp(null);
  receiveUrl(MATCH_URL);
  await expect(source.getInitialURL()).resolves.toBe(MATCH_URL);
});

test('the redirect of Google sign-in does not replace a waiting link', async () => {
  const source = launchApp(MATCH_URL);
  receiveUrl('com.googleusercontent.apps.id:/oauth2callback');
  await expect(source.getInitialURL()).resolves.toBe(MATCH_URL);
});

test('a mounted navigator receives a link at once', () => {
  const listener = jest.fn();
  launchApp(null).subscribe(listener);
  receiveUrl(MATCH_URL);
  expect(listener).toHaveBeenCalledWith(MATCH_URL);
});

import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { shareSheet } from './shareSheet';

const mockWrite = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments) => ({ uri: segments.join('/'), create() {}, write: mockWrite })),
}));

test('shares text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await shareSheet.shareText('6–3, 6–4');
  expect(share).toHaveBeenCalledWith({ message: '6–3, 6–4' });
});

test.each(['/tmp/card.png', 'file:///tmp/card.png'])('shares %s as a file URI', async (path) => {
  captureRef.mockResolvedValue(path);
  await shareSheet.shareView({ current: {} });
  expect(shareAsync.mock.lastCall[0]).toBe('file:///tmp/card.png');
});

test('shares text as a named file', async () => {
  await shareSheet.shareFile({ fileName: 'data.json', mimeType: 'application/json', text: '{}' });
  expect(mockWrite).toHaveBeenCalledWith('{}');
  expect(shareAsync.mock.lastCall[0]).toBe('file:///cache/data.json');
});

test('rejects when the view cannot be captured', async () => {
  captureRef.mockRejectedValue(new Error('unmounted'));
  await expect(shareSheet.shareView({})).rejects.toMatchObject({ reason: 'shareFailed' });
});

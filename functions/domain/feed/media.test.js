import { assertDurationAllowed, assertSizeAllowed, isUploadedBy } from './media.js';

test.each([
  ['photo', 10],
  ['video', 50],
])('the size limit of a %s is %i MB inclusive', (mediaType, limit) => {
  const byteCount = limit * 1024 * 1024;
  expect(() => assertSizeAllowed({ mediaType, byteCount })).not.toThrow();
  expect(() => assertSizeAllowed({ mediaType, byteCount: byteCount + 1 })).toThrow('too large');
});

test('the duration limit of a video is 60 seconds inclusive', () => {
  expect(() => assertDurationAllowed({ mediaType: 'video', durationSeconds: 60 })).not.toThrow();
  expect(() => assertDurationAllowed({ mediaType: 'video', durationSeconds: 60.1 })).toThrow(
    'too long',
  );
});

test.each([
  ['https://media.example.com/files/owner/photo.jpg', true],
  ['https://media.example.com/other/photo.jpg', false],
  ['https://media.example.com/owner/../other/photo.jpg', false],
  ['https://media.example.com/other/photo.jpg?/owner/photo.jpg', false],
  ['https://media.example.com/owner/..', false],
])('isUploadedBy(%s, owner) is %s', (url, expected) => {
  expect(isUploadedBy(url, 'owner')).toBe(expected);
});

import { keepAwake } from './keepAwake';

const mockActiveTags = new Set();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag) => mockActiveTags.delete(tag),
}));

test('keeps the screen on until every activation is released', () => {
  const releaseFirst = keepAwake.activate();
  const releaseSecond = keepAwake.activate();
  releaseFirst();
  expect(mockActiveTags.size).toBe(1);
  releaseSecond();
  expect(mockActiveTags.size).toBe(0);
});

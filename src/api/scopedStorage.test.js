import { array } from 'yup';
import { createMemoryStorage } from '../testing/createTestServices';
import { createScopedStorage } from './scopedStorage';

test('reads a value stored in format 1', async () => {
  const storage = createMemoryStorage({ 'rebond/ana/queue': '{"formatVersion":1,"value":[1]}' });
  expect(await createScopedStorage(storage, 'ana').read('queue')).toEqual([1]);
});

test.each(['{"formatVers', 'null', '[]', '{"formatVersion":1,"value":"text"}'])(
  'reads the corrupt text %s as missing',
  async (text) => {
    const storage = createMemoryStorage({ 'rebond/ana/queue': text });
    expect(await createScopedStorage(storage, 'ana').read('queue', array())).toBeNull();
  },
);

test('keeps the values of one account from another', async () => {
  const storage = createMemoryStorage();
  await createScopedStorage(storage, 'ana').write('queue', [1]);
  expect(await createScopedStorage(storage, 'ben').read('queue')).toBeNull();
});

test('clears only its own scope', async () => {
  const storage = createMemoryStorage({ 'rebond/ana/queue': '', 'rebond/anais/queue': '' });
  await createScopedStorage(storage, 'ana').clear();
  expect(await storage.getAllKeys()).toEqual(['rebond/anais/queue']);
});

test('ignores a write after it is closed', async () => {
  const storage = createMemoryStorage();
  const accountStorage = createScopedStorage(storage, 'ana');
  accountStorage.close();
  await accountStorage.write('queue', [1]);
  expect(await storage.getAllKeys()).toEqual([]);
});

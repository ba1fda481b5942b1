import { InMemoryKeyValueStore } from '../../testing/fakes/InMemoryKeyValueStore';
import { JsonStorage } from './JsonStorage';

const LARGE_TEXT = '🔧'.repeat(1_200_000);

function createStorage() {
  const store = new InMemoryKeyValueStore();
  return { store, storage: new JsonStorage(store, 'user/') };
}

test('lists a value over 2 MB as one key', async () => {
  const { store, storage } = createStorage();

  await storage.write('large', LARGE_TEXT);

  expect(await new JsonStorage(store, 'user/').readAll('')).toEqual(
    new Map([['large', LARGE_TEXT]]),
  );
});

test('never splits a surrogate pair between chunks', async () => {
  const { store, storage } = createStorage();

  await storage.write('large', LARGE_TEXT);

  const lastCodeUnits = [...store.entries.values()].map(chunk => chunk.at(-1));
  expect(lastCodeUnits).not.toContain(LARGE_TEXT[0]);
});

test('removes the chunks of a value that has shrunk', async () => {
  const { store, storage } = createStorage();
  await storage.write('value', LARGE_TEXT);

  await storage.write('value', 'small');

  expect([...store.entries.keys()]).toEqual(['user/value']);
});

test('a replacement takes effect even if its cleanup fails', async () => {
  const { store, storage } = createStorage();
  await storage.write('old', 1);
  jest.spyOn(store, 'removeMany').mockRejectedValue(new Error('database is locked'));

  await storage.commit({ new: 2 }, ['old']);

  expect(await storage.readAll('')).toEqual(new Map([['new', 2]]));
});

import { InMemoryStorage } from '../../../dev/fakes/InMemoryStorage';
import { StoreRegistry } from '../../../src/stores/StoreRegistry';

const noteStore = { name: 'note', scope: 'account', create: () => ({ text: '' }) };

function storeNote(userId) {
  const storage = new InMemoryStorage();
  new StoreRegistry(storage).get(noteStore, userId).setState({ text: 'Ngập tới pô' });
  return storage;
}

it("restores an account's state after a restart", () => {
  expect(new StoreRegistry(storeNote('user-1')).get(noteStore, 'user-1').getState().text).toBe(
    'Ngập tới pô',
  );
});

it("keeps an account's state from another account", () => {
  expect(new StoreRegistry(storeNote('user-1')).get(noteStore, 'user-2').getState().text).toBe('');
});

it("erases an account's stored state", () => {
  const storage = storeNote('user-1');

  new StoreRegistry(storage).deleteAccountData('user-1');

  expect(storage.getAllKeys()).toEqual([]);
});
